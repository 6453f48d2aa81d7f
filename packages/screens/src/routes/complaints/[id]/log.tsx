import { forComplaint } from '../../../complaint/for-complaint';
import { WorkLogScreen } from '../../../work-log/work-log-screen';

export default forComplaint(WorkLogScreen);
