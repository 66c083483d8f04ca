import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  timezoneId: 'Asia/Jakarta'
};

/** Launch options for the Chromium that `CHROMIUM` names, or else the one on the PATH. */
export function chromiumLaunch(extraArgs: string[] = []) {
  const executablePath =
    process.env.CHROMIUM ??
    process.env.PATH?.split(delimiter)
      .map(folder => join(folder, 'chromium'))
      .find(existsSync);
  return { executablePath, args: ['--disable-quic', '--disable-component-update', ...extraArgs] };
}
