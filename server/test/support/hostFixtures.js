import { getSuccessBody } from './fixtures.js';

export function buildHost(supervisor, fields) {
  return {
    siteId: supervisor.siteIds[0],
    fullName: 'Lena Fischer',
    destination: 'Level 4',
    phone: '+60 3-555 0104',
    email: 'lena.fischer@example.com',
    ...fields,
  };
}

export function createHost(supervisor, fields) {
  return getSuccessBody(supervisor.post('/hosts', buildHost(supervisor, fields)));
}
