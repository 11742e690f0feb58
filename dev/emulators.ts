import { copyFile, writeFile } from 'node:fs/promises';
import type { Writable } from 'node:stream';
import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { bundleFunctions } from '../scripts/bundleFunctions';
import { HOST, PORT_OFFSET, PORTS, PROJECT_ID } from './settings';

const PROJECT_DIRECTORY = `build/emulators-${PORT_OFFSET}`;

const CLI_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  // Discovery over HTTP picks a random port, which can be Metro's.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
};

const EMULATOR_CONFIG = {
  firestore: { rules: 'firestore.rules' },
  functions: { source: 'functions', runtime: 'nodejs22' },
  emulators: {
    auth: { host: HOST, port: PORTS.auth },
    firestore: {
      host: HOST,
      port: PORTS.firestore,
      websocketPort: PORTS.firestoreWebSocket,
    },
    functions: { host: HOST, port: PORTS.functions },
    eventarc: { host: HOST, port: PORTS.eventarc },
    tasks: { host: HOST, port: PORTS.tasks },
    hub: { host: HOST, port: PORTS.hub },
    logging: { host: HOST, port: PORTS.logging },
    ui: { enabled: false },
    singleProjectMode: false,
  },
};

export interface EmulatorOptions {
  entryPoint?: string;
  /** One worker for all functions needs far less memory, but runs one request at a time. */
  hasSingleWorker?: boolean;
  /** Processes that start and stop with the emulators. */
  otherCommands?: ConcurrentlyCommandInput[];
  outputStream?: Writable;
}

/** Starts the Auth, Firestore and Functions emulators, and resolves once they are ready. */
export async function startEmulators({
  entryPoint = 'dev/functions/index.ts',
  hasSingleWorker = true,
  otherCommands = [],
  outputStream,
}: EmulatorOptions) {
  const { buildContext } = await bundleFunctions(
    entryPoint,
    `${PROJECT_DIRECTORY}/functions`,
  );
  await copyFile('firestore.rules', `${PROJECT_DIRECTORY}/firestore.rules`);
  await writeFile(
    `${PROJECT_DIRECTORY}/firebase.json`,
    JSON.stringify(EMULATOR_CONFIG, null, 2),
  );

  const workerOption = hasSingleWorker
    ? `--inspect-functions ${PORTS.inspector}`
    : '';
  const command = `firebase emulators:start --only auth,firestore,functions --project ${PROJECT_ID} --log-verbosity QUIET ${workerOption}`;
  const { commands, result } = concurrently(
    [
      {
        name: 'emulators',
        command,
        cwd: PROJECT_DIRECTORY,
        env: CLI_ENVIRONMENT,
      },
      ...otherCommands,
    ],
    { outputStream },
  );
  const [emulatorProcess, ...otherProcesses] = commands;
  emulatorProcess?.close.subscribe(() =>
    otherProcesses.forEach(otherProcess => otherProcess.kill()),
  );
  const exited = Promise.allSettled([result]).then(() =>
    buildContext.dispose(),
  );

  await new Promise<void>((resolve, reject) => {
    emulatorProcess?.stdout.subscribe(
      output => output.includes('All emulators ready') && resolve(),
    );
    exited.then(() =>
      reject(
        new Error(
          `"${command}" exited during startup; it needs the Firebase CLI, Java and free ports`,
        ),
      ),
    );
  });
  return {
    exited,
    watchFunctions: () => buildContext.watch(),
    async stop() {
      emulatorProcess?.kill('SIGINT');
      await exited;
    },
  };
}
