export const TEST_PASSWORD = 'gatebook-dev-password';
export const TEST_PIN = '482913';

export const TEST_LOGINS = {
  guard: { displayName: 'Amir Rahman', email: 'guard@example.com' },
  supervisor: { displayName: 'Mei Lin Chong', email: 'supervisor@example.com' },
  admin: { displayName: 'Sara Okoye', email: 'admin@example.com' },
};

export const TEST_SITE = {
  name: 'Harbour Tower',
  timezone: 'Asia/Kuala_Lumpur',
  geofenceLat: 3.1579,
  geofenceLng: 101.7116,
  geofenceRadiusM: 200,
};
