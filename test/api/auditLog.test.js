import { fetchAllPages } from '../../api/pagination';
import { describeChanges } from '../../components/audit/auditChanges';
import { seedSampleData } from '../../dev/sampleData';
import { setUpServer } from '../support/testServers';

const RAW_VALUE_PATTERN =
  /[\da-f]{8}-[\da-f]{4}|\dT\d\d:|[a-z]_[a-z]|\[object|null|undefined|NaN|Invalid/;

const fixture = setUpServer();

test('audit entries are described without IDs, ISO timestamps or enum values', async () => {
  const { site, supervisor } = fixture;
  await seedSampleData(fixture);
  const { items } = await fetchAllPages((page) =>
    supervisor.get('/audit-entries', { params: { siteId: site.id, ...page } })
  );

  const lines = items.flatMap((entry) =>
    describeChanges(entry, { timezone: site.timezone, today: '2027-01-08' }).map(
      ({ label, oldText = '', newText = '' }) =>
        `${entry.recordName}, ${label}: ${oldText} ${newText}`
    )
  );

  expect(lines).toContain(`${site.name}, Zone radius:  200 m`);
  expect(lines.filter((line) => RAW_VALUE_PATTERN.test(line))).toEqual([]);
});
