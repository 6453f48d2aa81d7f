import { forComplaintForm } from '../../../../complaint/for-complaint-form';
import { RequestPartScreen } from '../../../../parts/request-part-screen';

export default forComplaintForm(RequestPartScreen);
