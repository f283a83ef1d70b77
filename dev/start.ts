import { createServer } from 'vite';
import { BackendStack } from './backend/backendStack';
import { readAiSettings } from './backend/emulatorConfig';
import { getPortOffset } from './servicePorts';
import { createViteConfig } from './viteConfig';

async function startDevelopment(stack: BackendStack): Promise<void> {
  const aiSettings = readAiSettings();
  await stack.start({ isInteractive: true, aiSettings });

  console.log('Starting the app…');
  const server = await createServer(
    createViteConfig({ ports: stack.ports, isDevelopment: true, aiModel: aiSettings?.AI_MODEL }),
  );
  stack.addCleanup(() => server.close());
  await server.listen();
  console.log(`\nEvengut is running at http://localhost:${stack.ports.app} (Ctrl-C stops it)`);
}

const stack = new BackendStack(getPortOffset());
startDevelopment(stack).catch((error: Error) => {
  console.error(error.message);
  return stack.stopAndExit(1);
});
