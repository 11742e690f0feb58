// Gradle and Xcode run this before a release build, which fails if the configuration is invalid.
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { parseBuildConfig } from '../src/shared/utils/buildConfig';

parseBuildConfig(
  parseEnv(readFileSync(process.env.ENVFILE ?? '.env', 'utf8')),
  'release',
);
