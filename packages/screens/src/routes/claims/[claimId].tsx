import { ClaimScreen } from '../../claims/claim-screen';
import { forOverseers } from '../../shell/for-overseers';

export default forOverseers('Warranty claim', ClaimScreen);
