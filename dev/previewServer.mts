import path from 'node:path';
import { build, createServer, preview, type InlineConfig } from 'vite';
import { runCommand } from './runWithEmulators';
import { HOST, PORT_OFFSET, PORTS } from './settings';

// The `.web.js` files are the libraries' own.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const rolldownOptions = {
  resolve: { extensions },
  moduleTypes: { '.js': 'jsx' as const },
  // "use client" has no meaning without server components.
  checks: { moduleLevelDirective: false },
};
const serverOptions = { host: HOST, port: PORTS.preview, strictPort: true };

function createConfig(isDevelopment: boolean): InlineConfig {
  return {
    configFile: false,
    root: path.resolve('dev/preview'),
    logLevel: 'warn',
    clearScreen: false,
    define: {
      __DEV__: isDevelopment,
      global: 'globalThis',
      'process.env.TERO_PORT_OFFSET': PORT_OFFSET,
    },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: { rolldownOptions },
    build: {
      rolldownOptions,
      outDir: path.resolve(`build/preview-${PORT_OFFSET}`),
      emptyOutDir: true,
      chunkSizeWarningLimit: Infinity,
    },
    server: serverOptions,
    preview: serverOptions,
  };
}

/** Serves the browser preview with hot reload. */
export async function startLivePreview() {
  return (await createServer(createConfig(true))).listen();
}

/** Builds the browser preview, which then loads faster, and runs Playwright against it. */
export async function runPlaywright(
  configDirectory: string,
  options: string[],
): Promise<void> {
  await build(createConfig(false));
  const server = await preview(createConfig(false));
  try {
    await runCommand(
      'playwright',
      'test',
      `--config=${configDirectory}`,
      ...options,
    );
  } finally {
    await server.close();
  }
}
