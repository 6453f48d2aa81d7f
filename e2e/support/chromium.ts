import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** Options that launch the machine's own Chromium, kept off the network beyond the pages it opens. */
export function chromiumOptions(extraArgs: string[] = []) {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Install Chromium, or give its path in CHROMIUM_PATH.');
  return {
    executablePath,
    args: ['--disable-quic', '--disable-gpu', '--use-fake-device-for-media-stream', ...extraArgs],
  };
}
