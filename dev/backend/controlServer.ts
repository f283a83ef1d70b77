import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { createAiRouter } from '../ai/aiRouter';
import type { InboxMessage } from '../controlApi';
import { HOST, type ServicePorts } from '../servicePorts';
import { connectAdminClients } from './adminClients';
import { seedAccount } from './seedAccount';

/** Serves the mail inbox, account seeding and the AI stand-in to the dev panel and to tests. */
export async function startControlServer(
  ports: ServicePorts,
  inboxMessages: InboxMessage[],
): Promise<() => Promise<void>> {
  const adminClients = connectAdminClients(ports);
  const app = express();
  app.use(cors({ origin: [`http://localhost:${ports.app}`, `http://${HOST}:${ports.app}`] }));
  app.use(express.json({ limit: '50mb' }));
  app.get('/mail', (_request, response) => response.json(inboxMessages));
  app.post('/accounts', async (request, response) =>
    response.json(await seedAccount(adminClients, request.body)),
  );
  app.use('/ai', createAiRouter());

  const server = app.listen(ports.control, HOST);
  // Node's 5 s default closes idle sockets just as clients reuse them.
  server.keepAliveTimeout = 600_000;
  await once(server, 'listening');
  return async () => {
    server.close().closeAllConnections();
    await adminClients.firestore.terminate();
  };
}
