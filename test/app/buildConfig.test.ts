import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { getExampleNumber } from 'libphonenumber-js';
import exampleNumbers from 'libphonenumber-js/mobile/examples';
import { parseBuildConfig } from '../../src/shared/utils/buildConfig';

const exampleVariables = parseEnv(readFileSync('.env.example', 'utf8'));
const releaseOverrides = {
  FIREBASE_EMULATOR_HOST: '',
  MAPBOX_ACCESS_TOKEN: 'pk.token',
  OPERATIONS_PHONE_AR: getExampleNumber(
    'AR',
    exampleNumbers,
  ).formatInternational(),
  OPERATIONS_PHONE_CL: getExampleNumber('CL', exampleNumbers).number,
  OPERATIONS_PHONE_UY: getExampleNumber('UY', exampleNumbers).number,
};
const releaseVariables = { ...exampleVariables, ...releaseOverrides };

test('the example file is a valid debug configuration', () => {
  expect(parseBuildConfig(exampleVariables, 'debug')).toEqual(exampleVariables);
});

test('a complete release configuration is valid', () => {
  expect(parseBuildConfig(releaseVariables, 'release')).toEqual(
    releaseVariables,
  );
});

test.each(Object.keys(releaseOverrides))(
  'a release with the example value of %s fails',
  name => {
    expect(() =>
      parseBuildConfig(
        { ...releaseVariables, [name]: exampleVariables[name] },
        'release',
      ),
    ).toThrow(name);
  },
);
