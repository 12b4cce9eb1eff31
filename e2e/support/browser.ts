import { existsSync } from 'node:fs';
import path from 'node:path';

export const VIEWPORTS = {
  tablet: { width: 1180, height: 820 },
  portrait: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
};

function findChromium() {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export const BROWSER_OPTIONS = {
  launchOptions: { executablePath: findChromium() },
  // A page that was reloaded offline needs this to reach the loopback server afterwards.
  permissions: ['local-network-access'],
  locale: 'en-GB',
  // Not the zone of any test project, so that a use of the device's zone shows.
  timezoneId: 'America/Los_Angeles',
  actionTimeout: 20_000,
};
