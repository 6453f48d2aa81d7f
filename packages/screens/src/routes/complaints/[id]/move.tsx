import { forComplaint } from '../../../complaint/for-complaint';
import { MoveComplaintScreen } from '../../../units/move-complaint';

export default forComplaint(MoveComplaintScreen);
