import { forComplaint } from '../../../complaint/for-complaint';
import { WorkDoneScreen } from '../../../work-log/work-done-screen';

export default forComplaint(WorkDoneScreen);
