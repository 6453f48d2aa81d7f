export { authRoutes } from './auth/routes';
export { commandRoutes } from './commands/routes';
export { complaintRoutes } from './complaints/routes';
export { healthRoutes } from './health/routes';
export { liveRoutes } from './live/routes';
export { signatureRoutes } from './sign-off/routes';
export { siteRoutes } from './sites/routes';
export { syncRoutes } from './sync/routes';
