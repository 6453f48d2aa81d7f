import { forComplaint } from '../../../../../complaint/for-complaint';
import { VoidReplacementScreen } from '../../../../../replacements/void-screen';

export default forComplaint(VoidReplacementScreen);
