import { mayManage } from '@fsc/domain/access/permissions';
import { forComplaintForm } from '../../../../../complaint/for-complaint-form';
import { StockSerialScreen } from '../../../../../parts/request-forms';

export default forComplaintForm(StockSerialScreen, mayManage);
