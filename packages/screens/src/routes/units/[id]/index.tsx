import { forHistory } from '../../../history/for-history';
import { UnitScreen } from '../../../units/unit-screen';

export default forHistory('units', UnitScreen);
