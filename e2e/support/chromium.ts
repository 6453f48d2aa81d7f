import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const DISABLED_FEATURES = [
  // Headless Chromium renders these for each new context, at about a second of CPU time each.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',

  // Our `--disable-features` replaces Playwright's, so the rest repeat what the tests need from it.
  // These send background requests to external hosts.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // These interfere with automation or with `http:` URLs.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'PaintHolding',
];

/** Options that launch the machine's own Chromium, kept off the network beyond the pages it opens. */
export function chromiumOptions(extraArgs: string[] = []) {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Install Chromium, or give its path in CHROMIUM_PATH.');
  return {
    executablePath,
    args: [
      '--disable-quic',
      '--disable-gpu',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      '--use-fake-device-for-media-stream',
      ...extraArgs,
    ],
  };
}
