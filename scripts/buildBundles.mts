// Builds the Android and iOS release bundles and compiles them to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { assertProductionSources } from './productionSources';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BUNDLE_BYTES = 4_400_000;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  execFileSync('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  assertProductionSources(
    platform,
    JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources,
  );
  execFileSync(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    `${OUTPUT_DIRECTORY}/${platform}.hbc`,
    bundlePath,
  ]);

  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${byteCount} bytes of JavaScript`);
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(
      `the ${platform} bundle has ${byteCount} bytes; the maximum is ${MAX_BUNDLE_BYTES}`,
    );
  }
}
