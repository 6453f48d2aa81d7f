import { forComplaint } from '../../../../complaint/for-complaint';
import { RequestPartScreen } from '../../../../parts/request-part-screen';

export default forComplaint(RequestPartScreen);
