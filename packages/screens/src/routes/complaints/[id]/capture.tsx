import { forComplaintForm } from '../../../complaint/for-complaint-form';
import { CaptureScreen } from '../../../evidence/capture-screen';

export default forComplaintForm(CaptureScreen);
