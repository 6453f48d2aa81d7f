import { forComplaint } from '../../../complaint/for-complaint';
import { FinishUnsignedScreen } from '../../../sign-off/finish-unsigned-screen';

export default forComplaint(FinishUnsignedScreen);
