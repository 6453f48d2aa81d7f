export { ClaimScreen as default } from '../../claims/claim-screen';
