import { forComplaint } from '../../../complaint/for-complaint';
import { TimelineScreen } from '../../../complaint/timeline-screen';

export default forComplaint(TimelineScreen);
