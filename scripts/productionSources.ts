import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench'];

/** Throws if a production bundle was built from any development module. */
export function assertProductionSources(
  bundleName: string,
  sourcePaths: string[],
): void {
  const developmentPaths = sourcePaths.filter(sourcePath =>
    DEVELOPMENT_DIRECTORIES.some(directory =>
      path.resolve(sourcePath).startsWith(path.resolve(directory) + path.sep),
    ),
  );
  if (developmentPaths.length > 0) {
    throw new Error(
      `the ${bundleName} bundle contains development modules: ${developmentPaths.join(', ')}`,
    );
  }
}
