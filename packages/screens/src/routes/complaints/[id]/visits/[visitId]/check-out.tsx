import { forComplaintForm } from '../../../../../complaint/for-complaint-form';
import { CheckOutScreen } from '../../../../../visits/ending-screens';

export default forComplaintForm(CheckOutScreen);
