import { mayManage } from '@fsc/domain/access/permissions';
import { forComplaintForm } from '../../../../../complaint/for-complaint-form';
import { ApprovePartScreen } from '../../../../../parts/request-forms';

export default forComplaintForm(ApprovePartScreen, mayManage);
