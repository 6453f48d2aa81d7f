import type { BrowserContext } from '@playwright/test';

/** What the content policy blocks fails quietly for a user, so a test makes it loud. */
export function crashOnPolicyViolation(context: BrowserContext) {
  return context.addInitScript(() => {
    addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI }) => {
      throw new Error(`The content policy's ${effectiveDirective} blocked ${blockedURI}`);
    });
  });
}
