import { LOOPBACK_HOST } from './addresses';
import type { DevSettings } from './devSettings';
import type { TestLogin } from './proxy/panelRouter';

const LABEL_WIDTH = 14;
const EMAIL_WIDTH = 24;

function getDeviceInstructions({ DEV_HOST, DEV_METRO_PORT }: DevSettings): string[] {
  if (DEV_HOST === LOOPBACK_HOST) {
    return [
      "Restart with DEV_HOST set to this computer's LAN address, for example",
      'DEV_HOST=192.168.1.20 npm run dev',
    ];
  }
  return [
    `Open http://${DEV_HOST}:${DEV_METRO_PORT} in the development build.`,
    'Everyone on this network can read the sign-in codes.',
  ];
}

/** Returns the text that `npm run dev` prints once everything has started. */
export function formatInstructions(
  settings: DevSettings,
  logins: TestLogin[],
  serverLogPath: string,
): string {
  const linesByLabel = {
    Preview: [`http://localhost:${settings.DEV_METRO_PORT}/preview.html`],
    'Test logins': [
      ...logins.map(({ email, description }) => email.padEnd(EMAIL_WIDTH) + description),
      "Each sign-in code appears here and in the preview's panel.",
    ],
    Phone: getDeviceInstructions(settings),
    API: [`http://${settings.DEV_HOST}:${settings.DEV_API_PORT}, logging to ${serverLogPath}`],
    Stop: ['Ctrl-C'],
  };
  const rows = Object.entries(linesByLabel).flatMap(([label, lines]) =>
    lines.map((line, index) => `  ${(index === 0 ? label : '').padEnd(LABEL_WIDTH)}${line}`),
  );
  return `\nBluetag is running.\n\n${rows.join('\n')}\n`;
}
