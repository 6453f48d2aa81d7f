import { CustomerScreen } from '../../../customers/customer-screen';
import { forHistory } from '../../../history/for-history';

export default forHistory('customers', CustomerScreen);
