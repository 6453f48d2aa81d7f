export { ClaimsHome as default } from '../../claims/claims-layout';
