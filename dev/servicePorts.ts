export const HOST = '127.0.0.1';
export const PROJECT_ID = 'demo-evengut';

const BASE_PORTS = {
  app: 5173,
  auth: 18401,
  firestore: 18402,
  functions: 18403,
  control: 18404,
  smtp: 18405,
  hub: 18400,
  logging: 18406,
  eventarc: 18407,
  tasks: 18408,
  firestoreWebsocket: 18409,
};

export type ServicePorts = typeof BASE_PORTS;

/** `offset` must be a multiple of 10, so that the port ranges of two stacks never overlap. */
export function getServicePorts(offset: number): ServicePorts {
  return Object.fromEntries(
    Object.entries(BASE_PORTS).map(([name, port]) => [name, port + offset]),
  ) as ServicePorts;
}

export function getPortOffset(): number {
  return Number(process.env.EVENGUT_PORT_OFFSET ?? 0);
}
