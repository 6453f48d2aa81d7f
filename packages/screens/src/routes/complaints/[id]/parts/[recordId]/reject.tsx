import { forComplaint } from '../../../../../complaint/for-complaint';
import { RejectPartScreen } from '../../../../../parts/request-forms';

export default forComplaint(RejectPartScreen);
