import { forComplaint } from '../../../../complaint/for-complaint';
import { ReplacementScreen } from '../../../../replacements/replacement-screen';

export default forComplaint(ReplacementScreen);
