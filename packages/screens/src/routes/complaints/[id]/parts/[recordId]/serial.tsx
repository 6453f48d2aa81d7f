import { forComplaint } from '../../../../../complaint/for-complaint';
import { StockSerialScreen } from '../../../../../parts/request-forms';

export default forComplaint(StockSerialScreen);
