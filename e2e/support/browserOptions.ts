import { execFileSync } from 'node:child_process';

function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim();
}

export const phoneBrowserOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-IE',
  timezoneId: 'Europe/London',
  colorScheme: 'dark' as const,
  launchOptions: { executablePath: findChromium() },
};
