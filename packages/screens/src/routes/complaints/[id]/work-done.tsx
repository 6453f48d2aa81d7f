import { forComplaintForm } from '../../../complaint/for-complaint-form';
import { WorkDoneScreen } from '../../../work-log/work-done-screen';

export default forComplaintForm(WorkDoneScreen);
