import { forComplaintForm } from '../../../complaint/for-complaint-form';
import { WorkLogScreen } from '../../../work-log/work-log-screen';

export default forComplaintForm(WorkLogScreen);
