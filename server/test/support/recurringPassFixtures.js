import { getSuccessBody } from './fixtures.js';

export function buildPass(user, fields) {
  return {
    siteId: user.siteIds[0],
    visitor: { fullName: 'Kofi Mensah' },
    hostName: 'Omar Haddad',
    purpose: 'Lift service',
    destination: 'Plant room',
    firstDate: '2026-03-01',
    lastDate: '2999-12-31',
    ...fields,
  };
}

export function createPass(user, fields) {
  return getSuccessBody(user.post('/recurring-passes', buildPass(user, fields)));
}

export function revokePass(user, pass) {
  return getSuccessBody(user.post(`/recurring-passes/${pass.id}/revoke`));
}

export function buildPassEntry(pass, fields) {
  const { id: recurringPassId, siteId, hostName, purpose, destination, vehicle } = pass;
  const visitor = { id: pass.visitorId, fullName: pass.visitor.fullName };
  const details = { hostName, purpose, destination, vehicle };
  return { siteId, status: 'on_site', recurringPassId, visitor, ...details, ...fields };
}

export function createPassEntry(user, pass, fields) {
  return getSuccessBody(user.post('/visits', buildPassEntry(pass, fields)));
}
