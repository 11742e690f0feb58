// `npm test` runs every layer. `npm test -- <layer> [arguments]` runs one.
import assert from 'node:assert/strict';
import { runPlaywright } from '../dev/previewServer.mjs';
import { runCommand, runWithEmulators } from '../dev/runWithEmulators';
import { PROJECT_ID } from '../dev/settings';
import {
  findMissingIndexes,
  findUnexercisedRules,
} from './support/emulatorReports';

const LAYERS = {
  app: options =>
    runCommand('jest', ...options, '--maxWorkers=2', '--selectProjects=app'),
  functions: options =>
    runCommand(
      'jest',
      ...options,
      '--maxWorkers=2',
      '--selectProjects=functions',
    ),
  rules: options =>
    runCommand('jest', ...options, '--runInBand', '--selectProjects=rules'),
  e2e: options => runPlaywright('test/e2e', options),
};

async function runAllLayers() {
  for (const runLayer of Object.values(LAYERS)) {
    await runLayer([]);
  }
  assert.deepEqual(await findUnexercisedRules(), []);
  assert.deepEqual(
    await findMissingIndexes([PROJECT_ID, 'demo-worker-1', 'demo-worker-2']),
    [],
  );
  console.log('Every rule was exercised, and every query has its index.');
}

const [layerName, ...layerOptions] = process.argv.slice(2);
assert(
  !layerName || layerName in LAYERS,
  `layer "${layerName}" is not one of ${Object.keys(LAYERS).join(', ')}`,
);
await runWithEmulators({}, () =>
  layerName ? LAYERS[layerName](layerOptions) : runAllLayers(),
);
