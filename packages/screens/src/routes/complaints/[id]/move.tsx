import { supervises } from '@fsc/domain/access/permissions';
import { forComplaintForm } from '../../../complaint/for-complaint-form';
import { MoveComplaintScreen } from '../../../units/move-complaint-screen';

export default forComplaintForm(MoveComplaintScreen, supervises);
