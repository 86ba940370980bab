/** Starts the server's dev entry, then the app's. Arguments are passed on to `expo start`. */
import { type ChildProcess, spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;
const serverPort = process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? '8000';

/** Ends this script when `child` exits, and ends `child` when this script exits. */
function linkLifetime(child: ChildProcess): void {
  child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  process.on('exit', () => child.kill());
}

async function isServerHealthy(): Promise<boolean> {
  const response = await fetch(`http://127.0.0.1:${serverPort}/health`).catch(() => null);
  return response?.ok ?? false;
}

async function startDevEntries(): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

  linkLifetime(
    spawn('.venv/bin/python', ['-m', 'dev', '--port', serverPort], {
      cwd: 'server',
      stdio: ['ignore', 'inherit', 'inherit'],
    }),
  );
  while (!(await isServerHealthy())) await sleep(POLL_INTERVAL_MS);

  // Expo gets the terminal, which it needs to show the QR code and read its key commands.
  linkLifetime(spawn('expo', ['start', 'dev', ...process.argv.slice(2)], { stdio: 'inherit' }));
}

void startDevEntries();
