import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { HOST, type ServicePorts } from '../servicePorts';

const REQUIRED_COMMANDS = {
  java: 'Java 17 or later',
  firebase: 'the Firebase CLI (firebase-tools)',
};

async function assertPortIsFree(serviceName: string, port: number): Promise<void> {
  const server = createServer().listen(port, HOST);
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(
      `Port ${port} (${serviceName}) is in use. Free it, or set EVENGUT_PORT_OFFSET=100.`,
    );
  }
  await once(server.close(), 'close');
}

export async function checkPrerequisites(ports: ServicePorts): Promise<void> {
  for (const [command, description] of Object.entries(REQUIRED_COMMANDS)) {
    if (!which.sync(command, { nothrow: true }))
      throw new Error(`The command "${command}" is not on PATH. Install ${description}.`);
  }
  for (const [serviceName, port] of Object.entries(ports)) {
    await assertPortIsFree(serviceName, port);
  }
}
