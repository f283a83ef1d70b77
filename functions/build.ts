import { createFunctionsBundler } from './bundler';

async function buildFunctions(): Promise<void> {
  const bundler = await createFunctionsBundler('functions/dist');
  await bundler.rebuild();
  await bundler.dispose();
}

buildFunctions();
