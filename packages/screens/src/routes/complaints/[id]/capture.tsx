import { forComplaint } from '../../../complaint/for-complaint';
import { CaptureScreen } from '../../../evidence/capture-screen';

export default forComplaint(CaptureScreen);
