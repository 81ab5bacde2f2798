import { appendFileSync, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { DEMO_LOGINS, seedDemoData } from './demo';
import { LOOPBACK_HOST } from './stack/addresses';
import { type ManagedProcess, startProcess, waitUntilServing } from './stack/childProcess';
import { type DevSettings, loadDevSettings } from './stack/devSettings';
import { formatInstructions } from './stack/instructions';
import { ensureDatabase } from './stack/postgres';
import { checkRedis } from './stack/redis';
import { SetupError } from './stack/SetupError';
import { generateSecret, type Stack, startStack } from './stack/startStack';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const STATE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.dev');
const SERVER_LOG_PATH = path.join(STATE_DIRECTORY, 'server.log');

/** Returns the secret stored in `fileName`, creating it once, so that tokens survive a restart. */
function loadSecret(fileName: string): string {
  const filePath = path.join(STATE_DIRECTORY, fileName);
  if (!existsSync(filePath)) writeFileSync(filePath, generateSecret(), { mode: 0o600 });
  return readFileSync(filePath, 'utf8');
}

async function startDevStack(settings: DevSettings): Promise<Stack> {
  await ensureDatabase(settings.DATABASE_URL, 'DATABASE_URL');
  await checkRedis(settings.REDIS_URL, 'REDIS_URL');
  mkdirSync(STATE_DIRECTORY, { recursive: true });
  writeFileSync(SERVER_LOG_PATH, '');

  return startStack({
    host: settings.DEV_HOST,
    proxyPort: settings.DEV_API_PORT,
    logins: DEMO_LOGINS,
    onServerOutput: (text) => appendFileSync(SERVER_LOG_PATH, text),
    settings: {
      DATABASE_URL: settings.DATABASE_URL,
      REDIS_URL: settings.REDIS_URL,
      // Two checkouts that share Redis must not consume each other's Celery tasks.
      REDIS_KEY_PREFIX: `bluetag_dev_${settings.DEV_API_PORT}`,
      MEDIA_DIRECTORY: path.join(STATE_DIRECTORY, 'media'),
      JWT_SECRET_KEY: loadSecret('jwt-secret-key'),
      INTEGRATION_API_KEY: loadSecret('integration-api-key'),
      GUNICORN_CMD_ARGS: '--reload',
    },
  });
}

async function startMetro(settings: DevSettings, apiUrl: string): Promise<ManagedProcess> {
  const { DEV_HOST: host, DEV_METRO_PORT: port } = settings;
  const hostFlag = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  const metro = startProcess({
    command: ['node_modules/.bin/expo', 'start', '--dev-client', hostFlag, `--port=${port}`],
    workingDirectory: PROJECT_DIRECTORY,
    environment: {
      EXPO_PUBLIC_FOLDER: 'dev/public',
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
    stdio: 'inherit',
  });
  await waitUntilServing(metro, `http://localhost:${port}/status`);
  return metro;
}

/** Runs until Metro exits, and returns its exit code. */
async function main(): Promise<number> {
  const settings = await loadDevSettings(process.env);

  console.log('Starting the server...');
  const stack = await startDevStack(settings);

  console.log('Loading the demo projects...');
  await seedDemoData(stack);
  stack.mail.addCodeListener(({ email, code }) =>
    console.log(`Sign-in code for ${email}: ${code}`),
  );

  const metro = await startMetro(settings, stack.url);
  const serverLogPath = path.relative(PROJECT_DIRECTORY, SERVER_LOG_PATH);
  console.log(formatInstructions(settings, DEMO_LOGINS, serverLogPath));
  return (await metro.exited) ?? 1;
}

// No signal handler is needed: however this process ends, startProcess ends its children.
main().then(process.exit, (error) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
