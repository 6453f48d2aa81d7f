import { forComplaintForm } from '../../../complaint/for-complaint-form';
import { SignOffScreen } from '../../../sign-off/sign-off-screen';

export default forComplaintForm(SignOffScreen);
