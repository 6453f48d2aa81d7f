import { forComplaint } from '../../../../../complaint/for-complaint';
import { PlannerScreen } from '../../../../../visits/planner-screen';

export default forComplaint(PlannerScreen);
