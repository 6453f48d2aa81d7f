export { AppCrash as ErrorBoundary } from '../shell/crash-screens';
export { RootLayout as default } from '../shell/root-layout';

/** Puts the list under any screen that is opened by its address, so that Back leads there. */
export const unstable_settings = { anchor: 'index' };
