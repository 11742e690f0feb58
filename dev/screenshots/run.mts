import { runPlaywright } from '../previewServer.mjs';
import { runWithEmulators } from '../runWithEmulators';
import { PORTS } from '../settings';
import { startSmtpServer } from '../smtpServer';

(await startSmtpServer(PORTS.smtp, () => {})).unref();
await runWithEmulators({}, () =>
  runPlaywright('dev/screenshots', process.argv.slice(2)),
);
console.log('The screenshots are in build/screenshots.');
