// Lists the packages in the phone bundles for the licenses screen. Run `npm run build:bundles` first.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

function readPackageDirectories(platform: string): string[] {
  const sourcePaths: string[] = JSON.parse(
    readFileSync(`build/bundles/${platform}.js.map`, 'utf8'),
  ).sources;
  return sourcePaths.flatMap(
    sourcePath =>
      sourcePath.match(/.*node_modules\/(@[^/]+\/)?[^/]+/)?.[0] ?? [],
  );
}

function readLicense(directory: string): {
  name: string;
  license: string;
  copyright: string;
} {
  const { name, license } = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const fileName = readdirSync(directory).find(entry =>
    /^licen[cs]e/i.test(entry),
  );
  const text = fileName
    ? readFileSync(path.join(directory, fileName), 'utf8')
    : '';
  return {
    name,
    license,
    copyright: text.match(/Copyright (\(c\)|©|\d).*/)?.[0].trim() ?? '',
  };
}

const directories = ['android', 'ios'].flatMap(readPackageDirectories);
const licensesByName = new Map(
  [...new Set(directories)].map(readLicense).map(entry => [entry.name, entry]),
);
const sortedLicenses = [...licensesByName.values()].sort((first, second) =>
  first.name.localeCompare(second.name),
);
writeFileSync(
  'src/features/settings/licenses.json',
  `${JSON.stringify(sortedLicenses, null, 2)}\n`,
);
