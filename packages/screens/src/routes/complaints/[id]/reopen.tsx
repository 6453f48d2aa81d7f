import { supervises } from '@fsc/domain/access/permissions';
import { forComplaintForm } from '../../../complaint/for-complaint-form';
import { ReopenScreen } from '../../../status/reopen-screen';

export default forComplaintForm(ReopenScreen, supervises);
