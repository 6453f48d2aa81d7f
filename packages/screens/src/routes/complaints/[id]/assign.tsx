import { mayManage } from '@fsc/domain/access/permissions';
import { forComplaintForm } from '../../../complaint/for-complaint-form';
import { AssignScreen } from '../../../assign/assign-screen';

export default forComplaintForm(AssignScreen, mayManage);
