import { startUpgradedServer } from './upgradedServer';
import { setUpDedicatedServer } from '../support/testServers';

// A guard reported each of these in the release's database.
const INCIDENT_IDS = {
  critical: '6b8c8f3c-4735-40c4-8423-8b2d64c521ab',
  downgraded: '7d6aa45c-48aa-4390-8e65-486e95872a58',
  editedBySupervisor: '16f79db4-8657-45b5-acfb-1b342000a368',
  withSupervisorPhoto: '30856ea4-3ac0-4a71-83dd-67477450fb83',
  withReporterPhotos: '91d11359-02f8-43f7-a9a7-9d380b5dcbcd',
  closed: '8acdbed3-80f5-4123-9de1-44f962fdfd88',
};

const ADDED_AUDIT_ENTRIES_SQL = `
  INSERT INTO public.audit_entries (site_id, actor_id, record_type, record_id, action, new_values)
  SELECT incidents.site_id, users.id, 'incident', incidents.id, action, new_values::jsonb
  FROM (VALUES
    ('${INCIDENT_IDS.downgraded}', 'guard@example.com', 'update', '{"severity": "critical"}'),
    ('${INCIDENT_IDS.editedBySupervisor}', 'supervisor@example.com', 'update', '{}'),
    ('${INCIDENT_IDS.withSupervisorPhoto}', 'supervisor@example.com', 'add_photo', '{}')
  ) AS added (incident_id, email, action, new_values)
  JOIN public.incidents ON incidents.id = incident_id::uuid
  JOIN public.users USING (email)`;

const server = setUpDedicatedServer(() =>
  startUpgradedServer({ setupSql: ADDED_AUDIT_ENTRIES_SQL })
);

test.each([
  ['is critical', true, INCIDENT_IDS.critical],
  ['has been critical', true, INCIDENT_IDS.downgraded],
  ['a supervisor edited', true, INCIDENT_IDS.editedBySupervisor],
  ["has a supervisor's photo", true, INCIDENT_IDS.withSupervisorPhoto],
  ["has only its reporter's photos", false, INCIDENT_IDS.withReporterPhotos],
  ['a supervisor only closed', false, INCIDENT_IDS.closed],
])('a migrated incident that %s has isProtected %s', async (_condition, isProtected, id) => {
  expect(await server.admin.get(`/incidents/${id}`)).toMatchObject({ isProtected });
});
