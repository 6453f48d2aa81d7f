import { forComplaint } from '../../../../../complaint/for-complaint';
import { ApprovePartScreen } from '../../../../../parts/request-forms';

export default forComplaint(ApprovePartScreen);
