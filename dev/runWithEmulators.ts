import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import { startEmulators, type EmulatorOptions } from './emulators';
import { PORT_OFFSET } from './settings';

/** Runs a command with this process's output, and rejects unless it exits with code 0. */
export async function runCommand(
  command: string,
  ...commandArguments: string[]
): Promise<void> {
  const [exitCode] = await once(
    spawn(command, commandArguments, { stdio: 'inherit' }),
    'exit',
  );
  if (exitCode !== 0) {
    throw new Error(
      `"${[command, ...commandArguments].join(' ')}" exited with code ${exitCode}`,
    );
  }
}

/** Starts the emulators with their output in a log file, runs `runTask`, and stops them. */
export async function runWithEmulators(
  options: EmulatorOptions,
  runTask: () => Promise<void>,
): Promise<void> {
  const logPath = `build/emulators-${PORT_OFFSET}.log`;
  mkdirSync('build', { recursive: true });
  console.log(`Starting the emulators; their output is in ${logPath}`);
  const emulators = await startEmulators({
    ...options,
    outputStream: createWriteStream(logPath),
  });
  try {
    await runTask();
  } catch (error) {
    console.error(String(error));
    process.exitCode = 1;
  } finally {
    await emulators.stop();
  }
}
