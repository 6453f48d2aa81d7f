import { mayManage } from '@fsc/domain/access/permissions';
import { forHistory } from '../../../history/for-history';
import { EditUnitScreen } from '../../../units/edit-unit-screen';

export default forHistory('units', EditUnitScreen, (user, { customer }) =>
  mayManage(user, customer),
);
