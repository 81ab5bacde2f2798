import { networkInterfaces } from 'node:os';

import getPort from 'get-port';
import { z } from 'zod';

import { LOCAL_POSTGRES_URL, LOCAL_REDIS_URL, LOOPBACK_HOST } from './addresses';
import { replaceDatabaseName } from './postgres';
import { SetupError } from './SetupError';

function getLocalAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter((entry) => entry.family === 'IPv4')
    .map((entry) => entry.address);
}

const portSchema = z.coerce.number('expected a port from 1 to 65535').int().min(1).max(65535);

const devSettingsSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'expected a postgresql:// address' })
    .default(replaceDatabaseName(LOCAL_POSTGRES_URL, 'bluetag_dev')),
  REDIS_URL: z
    .url({ protocol: /^rediss?$/, error: 'expected a redis:// address' })
    .default(LOCAL_REDIS_URL),
  DEV_HOST: z.enum(getLocalAddresses()).default(LOOPBACK_HOST),
  DEV_API_PORT: portSchema.default(8000),
  DEV_METRO_PORT: portSchema.default(8081),
});

export type DevSettings = z.infer<typeof devSettingsSchema>;

/** Reads the settings of `npm run dev`, and throws unless they are valid and the ports are free. */
export async function loadDevSettings(
  environment: Record<string, string | undefined>,
): Promise<DevSettings> {
  const { data: settings, error } = devSettingsSchema.safeParse(environment);
  if (error) {
    throw new SetupError(error.issues.map(({ path, message }) => `${path}: ${message}.`).join(' '));
  }
  for (const name of ['DEV_API_PORT', 'DEV_METRO_PORT'] as const) {
    const port = settings[name];
    if ((await getPort({ port })) !== port) {
      throw new SetupError(
        `Port ${port} is in use: stop the process that holds it or set ${name}.`,
      );
    }
  }
  return settings;
}
