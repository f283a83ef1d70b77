// Usage: runWithBackend.ts [--app] COMMAND [ARGS...]
// Starts an empty backend (and with --app a production build of the page), then runs COMMAND.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { build, preview } from 'vite';
import { BackendStack } from '../../dev/backend/backendStack';
import { getPortOffset } from '../../dev/servicePorts';
import { createViteConfig } from '../../dev/viteConfig';

// Tests use their own ports, so they can run beside `npm run dev`.
const portOffset = getPortOffset() + 50;
const stack = new BackendStack(portOffset);

async function servePage() {
  const config = createViteConfig({ ports: stack.ports, isDevelopment: false });
  await build({ ...config, logLevel: 'error' });
  const server = await preview(config);
  stack.addCleanup(() => server.close());
}

async function runCommand() {
  const env = { ...process.env, EVENGUT_PORT_OFFSET: String(portOffset) };
  const needsPage = process.argv[2] === '--app';
  const [command, ...args] = process.argv.slice(needsPage ? 3 : 2);
  await Promise.all([stack.start({ isInteractive: false }), needsPage && servePage()]);
  const child = spawn(command, args, { stdio: 'inherit', env });
  stack.addCleanup(async () => void child.kill());
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}

runCommand().then(
  exitCode => stack.stopAndExit(exitCode),
  error => {
    console.error(error.message);
    return stack.stopAndExit(1);
  },
);
