import { ClaimsLayout } from '../../claims/claims-layout';
import { forOverseers } from '../../shell/for-overseers';

export default forOverseers('Claims', ClaimsLayout);

/** Back from a claim that was opened by its address leads to the queue. */
export const unstable_settings = { anchor: 'index' };
