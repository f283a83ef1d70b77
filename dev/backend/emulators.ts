import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, existsSync, mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { PROJECT_ID, type ServicePorts } from '../servicePorts';
import { prepareLoopbackEnvironment } from './emulatorConfig';

export interface EmulatorProcess {
  ready: Promise<void>;
  stop(): Promise<void>;
}

function getPersistenceArguments(workingDirectory: string): string[] {
  const hasExport = existsSync(join(workingDirectory, 'data/firebase-export-metadata.json'));
  return [...(hasExport ? ['--import', 'data'] : []), '--export-on-exit', 'data'];
}

export function spawnEmulators(
  workingDirectory: string,
  ports: ServicePorts,
  shouldPersistData: boolean,
): EmulatorProcess {
  const logPath = join(workingDirectory, 'emulators.log');
  // The CLI locates its hub through a file in TMPDIR, so each stack needs its own.
  const temporaryDirectory = join(tmpdir(), `evengut-${ports.hub}`);
  mkdirSync(temporaryDirectory, { recursive: true });
  const child = spawn(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      ...(shouldPersistData ? getPersistenceArguments(workingDirectory) : []),
    ],
    {
      cwd: workingDirectory,
      env: {
        ...process.env,
        ...prepareLoopbackEnvironment(workingDirectory, ports),
        TMPDIR: temporaryDirectory,
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
      stdio: ['ignore', 'pipe', 'pipe'],
      // Its own process group: a second SIGINT from the terminal would abort the data export.
      detached: true,
    },
  );
  const log = createWriteStream(logPath);
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });
  const exited = once(child, 'exit');

  const ready = new Promise<void>((resolve, reject) => {
    const startError = new Error(`The Firebase emulators failed to start. See ${logPath}.`);
    createInterface({ input: child.stdout }).on('line', line => {
      if (line.includes('Failed to load function definition')) reject(startError);
      if (line.includes('All emulators ready')) resolve();
    });
    exited.then(() => reject(startError), reject);
  });

  return {
    ready,
    async stop() {
      child.kill('SIGINT');
      await exited;
    },
  };
}
