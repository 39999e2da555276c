import { lanNetwork } from 'lan-network';

import testData from '../test-data.json';
import { reportFailure, SetupError } from './errors';
import { assertPortsAreFree } from './ports';
import { getExpoEnvironment, runStack } from './runStack';
import { prepareData } from './server';
import {
  getBrowserUrl,
  getUrl,
  LOOPBACK_HOST,
  readDevSettings,
  type StackSettings,
} from './settings';

async function readLanAddress(options: string[]): Promise<string | null> {
  const unknownOption = options.find((option) => option !== '--lan');
  if (unknownOption)
    throw new SetupError(`Unknown option "${unknownOption}". The only option is --lan.`);
  if (options.length === 0) return null;
  const { address, internal } = await lanNetwork();
  if (internal)
    throw new SetupError("--lan found no network. Connect to the phone's Wi-Fi network.");
  return address;
}

function formatSummary(settings: StackSettings): string {
  const { lanAddress, ports } = settings;
  const phoneHint = lanAddress
    ? `enter http://${lanAddress}:${ports.app.number} in the development build`
    : 'restart with "npm run dev -- --lan"';
  const loginLines = [...testData.logins, testData.adminLogin].map(
    ({ email, password, description }) => `  ${email.padEnd(32)}${password}  ${description}`,
  );
  return `
FirstFix is running. Press Ctrl-C to stop.

  App        ${getBrowserUrl(settings)} (the first load waits for Metro to compile)
  Office     ${getUrl(settings, 'api')}/admin
  API        ${getUrl(settings, 'api')}
  Gateway    tcp://${LOOPBACK_HOST}:${ports.gateway.number}
  Simulator  ${getUrl(settings, 'simulator')}/trackers
  Phone      ${phoneHint}

Test logins
${loginLines.join('\n')}

Spare IMEIs
  ${testData.spareImeis.join('  ')}
  ${testData.selfInstallImei} (for the self-installer)
`;
}

async function startDevStack(): Promise<void> {
  const settings = {
    ...readDevSettings(),
    lanAddress: await readLanAddress(process.argv.slice(2)),
  };
  await assertPortsAreFree(Object.values(settings.ports));
  const databaseId = prepareData(settings);
  const host = settings.lanAddress ? 'lan' : 'localhost';
  const metroCommand = {
    name: 'metro',
    command: `expo start dev --dev-client --host ${host} --port ${settings.ports.app.number}`,
    env: getExpoEnvironment(settings, databaseId),
  };
  await runStack(settings, metroCommand, formatSummary(settings));
}

startDevStack().catch(reportFailure);
