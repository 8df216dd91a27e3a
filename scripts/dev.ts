/** Starts the development processes, and stops them all when one exits or on Ctrl-C. */
import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

const API_PORT = process.env.API_PORT ?? '8000';
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const SERVER_ONLY_FLAG = '--server-only';
const RUN_IN_SERVER = 'poetry -C server run';

function exitWithAdvice(advice: string): never {
  console.error(advice);
  process.exit(1);
}

function checkPrerequisites(): void {
  const result = spawnSync('poetry', ['-C', 'server', 'run', 'python', '-c', 'import standpoint']);
  if (result.error) exitWithAdvice('Install Poetry, then run `poetry -C server install`.');
  if (result.status !== 0) exitWithAdvice('Run `poetry -C server install` first.');
}

/** The address by which a phone on the same network reaches this computer. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

function createServerCommands(serverArguments: string[]) {
  return [
    { name: 'api', command: `${RUN_IN_SERVER} python -m dev ${serverArguments.join(' ')}` },
    { name: 'worker', command: `${RUN_IN_SERVER} python -m dev.worker` },
  ];
}

function createAppCommands(phoneApiUrl: string) {
  const env = { EXPO_OFFLINE: '1', BROWSER: 'none' };
  return [
    {
      name: 'preview',
      command: `expo start dev/preview --port ${PREVIEW_PORT}`,
      env: { ...env, EXPO_PUBLIC_API_URL: `http://localhost:${API_PORT}` },
    },
    {
      name: 'metro',
      command: `expo start --port ${METRO_PORT}`,
      env: { ...env, EXPO_PUBLIC_API_URL: phoneApiUrl },
      // Metro needs the terminal to show its QR code and read its shortcut keys.
      raw: true,
    },
  ];
}

checkPrerequisites();
const commandArguments = process.argv.slice(2);
const startsApp = !commandArguments.includes(SERVER_ONLY_FLAG);
const lanAddress = findLanAddress();
const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${lanAddress}:${API_PORT}`;

console.log(`API      http://localhost:${API_PORT} (from a phone: ${phoneApiUrl})`);
if (startsApp) {
  console.log(`Metro    http://${lanAddress}:${METRO_PORT}`);
  console.log(`Preview  http://localhost:${PREVIEW_PORT}`);
}

const { result } = concurrently(
  [
    ...createServerCommands(commandArguments.filter((argument) => argument !== SERVER_ONLY_FLAG)),
    ...(startsApp ? createAppCommands(phoneApiUrl) : []),
  ],
  { killOthersOn: ['failure', 'success'], successCondition: 'first', prefixColors: 'auto' },
);
result.catch(() => {
  process.exitCode = 1;
});
