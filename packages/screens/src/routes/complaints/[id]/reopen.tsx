import { forComplaint } from '../../../complaint/for-complaint';
import { ReopenScreen } from '../../../status/reopen-screen';

export default forComplaint(ReopenScreen);
