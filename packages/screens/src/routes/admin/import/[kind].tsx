export { ImportScreen as default } from '../../../transfers/import-screen';
