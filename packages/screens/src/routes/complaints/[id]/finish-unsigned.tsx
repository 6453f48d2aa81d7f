import { mayFinishUnsigned } from '@fsc/domain/sign-off/finish-unsigned';
import { forComplaintForm } from '../../../complaint/for-complaint-form';
import { FinishUnsignedScreen } from '../../../sign-off/finish-unsigned-screen';

export default forComplaintForm(FinishUnsignedScreen, mayFinishUnsigned);
