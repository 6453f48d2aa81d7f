import { EditCustomerScreen, mayEditCustomer } from '../../../customers/edit-customer-screen';
import { forHistory } from '../../../history/for-history';

export default forHistory('customers', EditCustomerScreen, mayEditCustomer);
