import { mayCarryOut } from '@fsc/domain/access/permissions';
import { forComplaintForm } from '../../../../complaint/for-complaint-form';
import { ReplacementScreen } from '../../../../replacements/replacement-screen';

export default forComplaintForm(ReplacementScreen, mayCarryOut);
