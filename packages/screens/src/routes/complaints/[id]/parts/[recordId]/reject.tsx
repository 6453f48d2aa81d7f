import { mayManage } from '@fsc/domain/access/permissions';
import { forComplaintForm } from '../../../../../complaint/for-complaint-form';
import { RejectPartScreen } from '../../../../../parts/request-forms';

export default forComplaintForm(RejectPartScreen, mayManage);
