import { join, resolve } from 'node:path';
import { createFunctionsBundler } from '../../functions/bundler';
import { getServicePorts, type ServicePorts } from '../servicePorts';
import { startControlServer } from './controlServer';
import { writeEmulatorConfig, writeFunctionSettings, type AiSettings } from './emulatorConfig';
import { spawnEmulators } from './emulators';
import { startMailInbox } from './mailInbox';
import { checkPrerequisites } from './prerequisites';

interface StartOptions {
  /** Keeps data across restarts and rebuilds the functions when their source changes. */
  isInteractive: boolean;
  aiSettings?: AiSettings;
}

/** The emulators, the SMTP inbox and the control server, all on loopback. */
export class BackendStack {
  readonly ports: ServicePorts;
  readonly workingDirectory: string;
  private readonly cleanupTasks: (() => Promise<void>)[] = [];
  private isExiting = false;

  constructor(portOffset: number) {
    this.ports = getServicePorts(portOffset);
    // Not under .dev: the functions emulator does not watch paths inside a dot directory.
    this.workingDirectory = resolve('build/emulators', String(portOffset));
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
      process.on(signal, () => this.stopAndExit(130));
  }

  async start({ isInteractive, aiSettings }: StartOptions): Promise<void> {
    await checkPrerequisites(this.ports);

    console.log('Building the functions…');
    const functionsDirectory = join(this.workingDirectory, 'functions');
    const bundler = await createFunctionsBundler(functionsDirectory);
    this.addCleanup(() => bundler.dispose());
    await bundler.rebuild();
    if (isInteractive) await bundler.watch();
    writeFunctionSettings(functionsDirectory, this.ports, aiSettings);
    writeEmulatorConfig(this.workingDirectory, this.ports);

    console.log('Starting the mail inbox and the AI stand-in…');
    const inbox = await startMailInbox(this.ports.smtp);
    this.addCleanup(inbox.stop);
    this.addCleanup(await startControlServer(this.ports, inbox.messages));

    console.log('Starting the Firebase emulators (about 20 s)…');
    const emulators = spawnEmulators(this.workingDirectory, this.ports, isInteractive);
    this.addCleanup(emulators.stop);
    await emulators.ready;
  }

  addCleanup(task: () => Promise<void>): void {
    this.cleanupTasks.push(task);
  }

  async stopAndExit(exitCode: number): Promise<void> {
    if (this.isExiting) return;
    this.isExiting = true;
    console.log('Stopping…');
    await Promise.allSettled(this.cleanupTasks.map(task => task()));
    process.exit(exitCode);
  }
}
