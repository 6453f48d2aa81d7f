export { NewComplaintScreen as default } from '../../complaint-form/new-complaint-screen';
