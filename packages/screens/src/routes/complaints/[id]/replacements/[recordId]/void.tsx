import { supervises } from '@fsc/domain/access/permissions';
import { forComplaintForm } from '../../../../../complaint/for-complaint-form';
import { VoidReplacementScreen } from '../../../../../replacements/void-screen';

export default forComplaintForm(VoidReplacementScreen, supervises);
