import { randomUUID } from 'node:crypto';
import { ControlApi } from '../../dev/controlApi';
import { getPortOffset, getServicePorts } from '../../dev/servicePorts';

export const servicePorts = getServicePorts(getPortOffset());
export const controlApi = new ControlApi(servicePorts.control);

export function createUniqueEmail(prefix = 'user') {
  return `${prefix}-${randomUUID().slice(0, 8)}@evengut.test`;
}

export async function findLatestMail(email) {
  return (await controlApi.listMail()).find(message => message.to === email);
}

export async function readSignInCode(email) {
  return (await findLatestMail(email)).text.match(/\d{6}/)[0];
}
