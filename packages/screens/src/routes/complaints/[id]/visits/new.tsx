import { forComplaintForm } from '../../../../complaint/for-complaint-form';
import { PlannerScreen } from '../../../../visits/planner-screen';

export default forComplaintForm(PlannerScreen);
