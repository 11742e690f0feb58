import { createInterface } from 'node:readline';
import { PassThrough } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '../contracts/time';
import { runAllJobs } from '../functions/src/jobs';
import { startEmulators } from './emulators';
import { createDevDependencies } from './functions/dependencies';
import { startLivePreview } from './previewServer.mjs';
import { ACTIVITY_INTERVAL_MS, advanceDemoActivity } from './seed/demoActivity';
import { DEMO_ACCOUNTS, DEMO_PIN } from './seed/demoValues';
import { seedDemoData } from './seed/seedDemoData';
import { HOST, PORTS, PREVIEW_URL } from './settings';
import { startSmtpServer } from './smtpServer';

async function repeatTask(
  intervalMs: number,
  runTask: (runIndex: number) => Promise<void>,
): Promise<never> {
  for (let runIndex = 0; ; runIndex++) {
    await runTask(runIndex).catch(error => console.error(String(error)));
    await setTimeout(intervalMs);
  }
}

await startSmtpServer(PORTS.smtp, ({ to, text }) =>
  console.log(
    `\n[mail] To: ${to}\n${text.replace(/\n+/g, '\n').trim().replace(/^/gm, '[mail] ')}\n`,
  ),
);
// The Functions SDK logs a debug line for every callable request.
const outputStream = new PassThrough();
createInterface({ input: outputStream }).on('line', line => {
  if (!line.includes('Callable request verification passed')) {
    console.log(line);
  }
});
const emulators = await startEmulators({
  outputStream,
  otherCommands: [
    {
      name: 'metro',
      command: `react-native start --no-interactive --host ${HOST} --port ${PORTS.metro}`,
    },
  ],
});
emulators.exited.then(() => process.exit());

try {
  await seedDemoData();
  await startLivePreview();
} catch (error) {
  console.error(error);
  process.exitCode = 1;
  await emulators.stop();
}

const dependencies = createDevDependencies();
repeatTask(SECOND_MS, () => runAllJobs(dependencies, new Date()));
repeatTask(ACTIVITY_INTERVAL_MS, stepIndex =>
  advanceDemoActivity(dependencies.database, stepIndex),
);
await emulators.watchFunctions();

const accountLines = Object.values(DEMO_ACCOUNTS).map(
  ({ id, description }) =>
    `  ${PREVIEW_URL}/?login=${id.padEnd(7)} ${id}@example.com: ${description}`,
);
console.log(`
Tero is running at ${PREVIEW_URL}
Sign in with any address; its code is printed here. Or open a demo account:

${accountLines.join('\n')}

Alarm PIN: ${DEMO_PIN}. Activation codes: DEV and any digits.
Operator actions: npm run simulate -- --help
Press Ctrl-C to stop.
`);
