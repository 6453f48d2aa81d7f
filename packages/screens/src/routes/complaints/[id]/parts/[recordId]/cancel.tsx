import { forComplaintForm } from '../../../../../complaint/for-complaint-form';
import { CancelRequestScreen } from '../../../../../parts/request-forms';

export default forComplaintForm(CancelRequestScreen);
