import { isAdmin } from '@fsc/domain/access/permissions';
import { MoveCustomerScreen } from '../../../customers/move-customer-screen';
import { forHistory } from '../../../history/for-history';

export default forHistory('customers', MoveCustomerScreen, isAdmin);
