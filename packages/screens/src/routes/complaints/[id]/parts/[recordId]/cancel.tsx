import { forComplaint } from '../../../../../complaint/for-complaint';
import { CancelRequestScreen } from '../../../../../parts/request-forms';

export default forComplaint(CancelRequestScreen);
