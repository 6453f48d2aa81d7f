import { forComplaint } from '../../../complaint/for-complaint';
import { SignOffScreen } from '../../../sign-off/sign-off-screen';

export default forComplaint(SignOffScreen);
