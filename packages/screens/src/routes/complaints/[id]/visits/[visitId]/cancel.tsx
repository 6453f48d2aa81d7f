import { forComplaintForm } from '../../../../../complaint/for-complaint-form';
import { CancelVisitScreen } from '../../../../../visits/ending-screens';

export default forComplaintForm(CancelVisitScreen);
