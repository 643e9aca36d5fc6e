import { chromium, type Browser } from 'playwright-core';
import which from 'which';
import { LOOPBACK_HOST } from '../environment';

/** Launches the Chromium at CHROMIUM_PATH or on PATH. It can resolve no host but loopback. */
export function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) throw new Error('"chromium" is not on PATH. Install Chromium or set CHROMIUM_PATH.');
  return chromium.launch({
    executablePath,
    args: [
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
      '--no-proxy-server',
      '--font-render-hinting=none',
    ],
  });
}
