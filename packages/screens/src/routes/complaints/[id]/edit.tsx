import { forComplaint } from '../../../complaint/for-complaint';
import { EditComplaintScreen } from '../../../complaint-form/edit-complaint-screen';

export default forComplaint(EditComplaintScreen);
