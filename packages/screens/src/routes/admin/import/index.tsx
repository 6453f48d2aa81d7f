export { TransfersScreen as default } from '../../../transfers/transfers-screen';
