import { forComplaint } from '../../../complaint/for-complaint';
import { AssignScreen } from '../../../assign/assign-screen';

export default forComplaint(AssignScreen);
