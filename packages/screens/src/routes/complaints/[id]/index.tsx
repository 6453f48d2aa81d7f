import { forComplaint } from '../../../complaint/for-complaint';
import { DetailScreen } from '../../../complaint/detail-screen';

export default forComplaint(DetailScreen);
