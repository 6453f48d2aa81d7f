import { ClaimsScreen } from '../../claims/claims-screen';
import { forOverseers } from '../../shell/for-overseers';

export default forOverseers('Claims', ClaimsScreen);
