import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import waitOn from 'wait-on';
import { countrySchema } from '../../contracts/countries';
import { tamperKindSchema } from '../../contracts/vehicles';
import { DEMO_DEVICE_IDS, DEMO_HOME, DEMO_PANEL_ID } from '../seed/demoValues';
import { HOST, PORTS } from '../settings';
import {
  expireSessionsWithin,
  provisionAddress,
  sendSosAs,
  setSubscriptionStatus,
} from './accountActions';
import { sendFixes, sendPanelEvent } from './operatorClient';
import { moveVehicle, replayRecording } from './vehicleActions';

function parseNonNegativeNumber(text: string): number {
  if (!(Number(text) >= 0)) {
    throw new InvalidArgumentError('Expected a number of 0 or more.');
  }
  return Number(text);
}

function createDeviceOption(defaultDeviceId: string): Option {
  return new Option('--device <id>', 'the digits of the activation code')
    .default(defaultDeviceId)
    .argParser(text => text.replace(/\D/g, ''));
}

const program = new Command('npm run simulate --').description(
  'Acts as the operator platform against a running `npm run dev`.',
);

program.hook('preAction', () =>
  waitOn({
    resources: [`tcp:${HOST}:${PORTS.functions}`],
    timeout: 1000,
  }).catch(() =>
    program.error(
      `nothing listens on port ${PORTS.functions}; start \`npm run dev\` first`,
    ),
  ),
);

program
  .command('provision')
  .description(
    'give an address the vehicle service, and optionally the home service',
  )
  .argument('<email>')
  .addOption(
    new Option('--country <code>').choices(countrySchema.options).default('AR'),
  )
  .option('--premium', 'the premium plan, with unlimited tracking')
  .option(
    '--panel <id>',
    'add the home service and a site; an ID that starts with "unresponsive" or "rejecting" behaves so',
  )
  .action(provisionAddress);

program
  .command('suspend')
  .description('suspend the services of an account')
  .argument('<email>')
  .action(email => setSubscriptionStatus(email, 'suspended'));

program
  .command('resume')
  .description('reactivate the services of an account')
  .argument('<email>')
  .action(email => setSubscriptionStatus(email, 'active'));

program
  .command('replay')
  .description(
    'replay a CSV recording with the columns ts,lat,lng[,speedKmh,headingDeg]',
  )
  .argument('<file>')
  .addOption(createDeviceOption(DEMO_DEVICE_IDS.offline))
  .option(
    '--seconds <count>',
    'how long the replay takes',
    parseNonNegativeNumber,
    60,
  )
  .action((filePath, { device, seconds }) =>
    replayRecording(filePath, device, seconds),
  );

program
  .command('park')
  .description('report a vehicle as stationary in Buenos Aires')
  .addOption(createDeviceOption(DEMO_DEVICE_IDS.parked))
  .action(async ({ device }) =>
    console.log(await sendFixes(device, [{ ...DEMO_HOME, speedKmh: 0 }])),
  );

program
  .command('move')
  .description('drive a parked vehicle four blocks, as a thief would')
  .addOption(createDeviceOption(DEMO_DEVICE_IDS.parked))
  .action(({ device }) => moveVehicle(device));

program
  .command('tamper')
  .description('report tampering with a tracker')
  .addArgument(new Argument('<kind>').choices(tamperKindSchema.options))
  .addOption(createDeviceOption(DEMO_DEVICE_IDS.parked))
  .action(async (tamper, { device }) =>
    console.log(await sendFixes(device, [{ tamper }])),
  );

program
  .command('panel')
  .description('send an alarm panel event: armed, disarmed, alarm or fault')
  .addArgument(
    new Argument('<type>').choices(['armed', 'disarmed', 'alarm', 'fault']),
  )
  .option('--panel <id>', 'the panel ID', DEMO_PANEL_ID)
  .action(async (type, { panel }) => {
    await sendPanelEvent(panel, type);
    console.log(`sent "${type}" from panel ${panel}`);
  });

program
  .command('sos')
  .description('send an SOS as a user, to see it arrive at their contacts')
  .argument('[email]', 'the sender', 'sofia@example.com')
  .action(sendSosAs);

program
  .command('expire')
  .description(
    'expire the escorts and tracking that would end within some minutes',
  )
  .argument('<minutes>', 'how far to look ahead', parseNonNegativeNumber)
  .action(expireSessionsWithin);

await program.parseAsync().catch(error => program.error(String(error)));
