import { forComplaint } from '../../../../../complaint/for-complaint';
import { CheckOutScreen } from '../../../../../visits/ending-screens';

export default forComplaint(CheckOutScreen);
