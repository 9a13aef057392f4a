import { randomUUID } from 'node:crypto';

import { CONTRACT_SERVERS } from './servers';
import { createStaffedSite } from '../../dev/localServer/apiSession';
import { buildDailyReport } from '../../dev/sampleData/dailyReports';

describe.each(CONTRACT_SERVERS)('%s', (_name, setUpFixture) => {
  const fixture = setUpFixture();
  const submitReport = (user, fields) =>
    user.post('/daily-reports', buildDailyReport(fixture.site, fields));

  async function listReports(user) {
    const { items } = await user.get('/daily-reports', { params: { siteId: fixture.site.id } });
    return items;
  }

  test('edits the first report on a second submission', async () => {
    const { id } = await submitReport(fixture.guard);

    await submitReport(fixture.guard, { id: randomUUID(), summary: 'Busy shift' });

    expect(await listReports(fixture.guard)).toMatchObject([{ id, summary: 'Busy shift' }]);
  });

  test('keeps the replaced text until it is dismissed', async () => {
    await submitReport(fixture.guard);
    const { id, replacedTexts } = await submitReport(fixture.guard, { summary: 'Busy shift' });

    const report = await fixture.guard.post(`/daily-reports/${id}/dismiss-replaced-text`, {
      replacedTextId: replacedTexts[0].id,
    });

    expect(replacedTexts).toMatchObject([{ summary: 'Quiet shift', notes: null }]);
    expect(report.replacedTexts).toEqual([]);
  });

  test('edits only the texts that expectedValues lists', async () => {
    await submitReport(fixture.guard, { summary: 'Busy shift' });

    const report = await submitReport(fixture.guard, {
      notes: 'Barrier sticks',
      expectedValues: { notes: null },
    });

    expect(report).toMatchObject({
      summary: 'Busy shift',
      notes: 'Barrier sticks',
      replacedTexts: [],
    });
  });

  test('rejects a blank summary', async () => {
    await expect(submitReport(fixture.guard, { summary: ' ' })).rejects.toMatchObject({
      response: { status: 400, data: { field: 'summary', message: 'Enter a summary' } },
    });
  });

  test("hides a colleague's report from a guard", async () => {
    await submitReport(fixture.supervisor);

    expect(await listReports(fixture.guard)).toEqual([]);
  });

  test('shows a report to a supervisor of another site', async () => {
    await submitReport(fixture.guard);
    const { supervisor } = await createStaffedSite(fixture.server.baseUrl);

    expect(await listReports(supervisor)).toMatchObject([
      { guardName: 'Amir Rahman', siteName: fixture.site.name },
    ]);
  });

  test('deletes a report', async () => {
    const { id } = await submitReport(fixture.guard);

    await fixture.guard.delete(`/daily-reports/${id}`);

    expect(await listReports(fixture.guard)).toEqual([]);
  });
});
