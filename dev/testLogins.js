export const TEST_PASSWORD = 'gatebook-dev-password';
export const TEST_PIN = '482913';

export const TEST_LOGINS = {
  guard: { displayName: 'Amir Rahman', email: 'guard@example.com' },
  supervisor: { displayName: 'Mei Lin Chong', email: 'supervisor@example.com' },
  admin: { displayName: 'Sara Okoye', email: 'admin@example.com' },
};

/** The staff of the second site, which `npm run seed` creates. */
export const DEPOT_LOGINS = {
  guard: {
    displayName: 'Bishnu Thapa',
    email: 'depot.guard@example.com',
    phone: '+44 7700 900533',
    employeeNumber: 'G-0533',
  },
  supervisor: {
    displayName: 'Daniel Tan',
    email: 'depot.supervisor@example.com',
    phone: '+44 7700 900118',
    employeeNumber: 'S-0118',
  },
  admin: { displayName: 'Farah Aziz', email: 'depot.admin@example.com' },
};

export const TEST_SITE = {
  name: 'Harbour Tower',
  timezone: 'Asia/Kuala_Lumpur',
  geofenceLat: 3.1579,
  geofenceLng: 101.7116,
  geofenceRadiusM: 200,
};
