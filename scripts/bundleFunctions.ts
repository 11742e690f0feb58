import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context, type BuildContext, type Metafile } from 'esbuild';
import manifest from '../package.json';

function getImportedPackages({ outputs }: Metafile): Record<string, string> {
  const importPaths = Object.values(outputs).flatMap(output =>
    output.imports.map(entry => entry.path),
  );
  return Object.fromEntries(
    Object.entries(manifest.dependencies).filter(([name]) =>
      importPaths.some(
        importPath => importPath === name || importPath.startsWith(`${name}/`),
      ),
    ),
  );
}

/** Bundles a functions entry point, with a package.json that lists only what it imports. */
export async function bundleFunctions(
  entryPoint: string,
  outputDirectory: string,
): Promise<{ buildContext: BuildContext; sourcePaths: string[] }> {
  const buildContext = await context({
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    packages: 'external',
    platform: 'node',
    sourcemap: true,
    metafile: true,
  });
  const { metafile } = await buildContext.rebuild();
  const functionsManifest = {
    name: 'tero-functions',
    private: true,
    main: 'index.js',
    dependencies: getImportedPackages(metafile),
  };
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(functionsManifest, null, 2),
  );
  return { buildContext, sourcePaths: Object.keys(metafile.inputs) };
}
