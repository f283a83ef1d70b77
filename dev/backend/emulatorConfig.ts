import {
  copyFileSync,
  existsSync,
  mkdirSync,
  readFileSync,
  watchFile,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { HOST, type ServicePorts } from '../servicePorts';

const AI_SETTINGS_FILE = 'dev/.env.local';

export interface AiSettings {
  AI_BASE_URL: string;
  AI_MODEL: string;
  AI_API_KEY: string;
}

/** Returns the developer's real model settings, or undefined to use the stand-in endpoint. */
export function readAiSettings(): AiSettings | undefined {
  if (!existsSync(AI_SETTINGS_FILE)) return undefined;
  const { AI_BASE_URL, AI_MODEL, AI_API_KEY } = parseEnv(
    readFileSync(AI_SETTINGS_FILE, 'utf8'),
  ) as Partial<AiSettings>;
  if (!AI_BASE_URL || !AI_MODEL || !AI_API_KEY) {
    throw new Error(`${AI_SETTINGS_FILE} must set AI_BASE_URL, AI_MODEL and AI_API_KEY.`);
  }
  return { AI_BASE_URL, AI_MODEL, AI_API_KEY };
}

function writeEnvFile(path: string, variables: Record<string, string>): void {
  writeFileSync(
    path,
    Object.entries(variables)
      .map(([name, value]) => `${name}="${value}"\n`)
      .join(''),
  );
}

// Every param needs a value here: the emulator otherwise blocks on a prompt.
export function writeFunctionSettings(
  functionsDirectory: string,
  ports: ServicePorts,
  aiSettings?: AiSettings,
): void {
  const { AI_API_KEY, ...modelSettings } = aiSettings ?? {
    AI_BASE_URL: `http://${HOST}:${ports.control}/ai/v1`,
    AI_MODEL: 'stand-in',
    AI_API_KEY: 'stand-in',
  };
  writeEnvFile(join(functionsDirectory, '.env.local'), {
    ...modelSettings,
    MAIL_FROM: 'Evengut <hello@evengut.test>',
  });
  writeEnvFile(join(functionsDirectory, '.secret.local'), {
    AI_API_KEY,
    SMTP_URL: `smtp://${HOST}:${ports.smtp}`,
    SIGN_IN_CODE_KEY: 'development-only',
  });
}

export function writeEmulatorConfig(workingDirectory: string, ports: ServicePorts): void {
  const emulatorNames = ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const;
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      ...Object.fromEntries(emulatorNames.map(name => [name, { host: HOST, port: ports[name] }])),
      firestore: { host: HOST, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      ui: { enabled: false },
    },
  };
  writeFileSync(join(workingDirectory, 'firebase.json'), JSON.stringify(config));
  // The CLI needs the rules beside its config. Polling also follows a file that git replaces.
  const copyRules = (): void =>
    copyFileSync('firestore.rules', join(workingDirectory, 'firestore.rules'));
  copyRules();
  watchFile('firestore.rules', { interval: 1000 }, copyRules);
}

/** Stops the Firebase CLI and the Google auth library from contacting any host beyond loopback. */
export function prepareLoopbackEnvironment(
  workingDirectory: string,
  ports: ServicePorts,
): Record<string, string> {
  const configDirectory = join(workingDirectory, 'config');
  mkdirSync(join(configDirectory, 'configstore'), { recursive: true });
  writeFileSync(
    join(configDirectory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return {
    ...getMetadataEnvironment(ports),
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    XDG_CONFIG_HOME: configDirectory,
  };
}

export function getMetadataEnvironment(ports: ServicePorts): Record<string, string> {
  return { METADATA_SERVER_DETECTION: 'none', GCE_METADATA_HOST: `${HOST}:${ports.hub}` };
}
