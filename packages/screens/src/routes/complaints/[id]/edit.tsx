import { forComplaintForm } from '../../../complaint/for-complaint-form';
import { EditComplaintScreen, mayEdit } from '../../../complaint-form/edit-complaint-screen';

export default forComplaintForm(EditComplaintScreen, mayEdit);
