import { forComplaint } from '../../../../../complaint/for-complaint';
import { CancelVisitScreen } from '../../../../../visits/ending-screens';

export default forComplaint(CancelVisitScreen);
