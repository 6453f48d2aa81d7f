import { DashboardScreen } from '../dashboard/dashboard-screen';
import { forOverseers } from '../shell/for-overseers';

export default forOverseers('Dashboard', DashboardScreen);
