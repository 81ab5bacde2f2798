export const LOOPBACK_HOST = '127.0.0.1';
export const LOCAL_POSTGRES_URL = `postgresql://${LOOPBACK_HOST}/postgres`;
export const LOCAL_REDIS_URL = `redis://${LOOPBACK_HOST}:6379/0`;

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}
