import { expect, test } from './support/fixtures.js';
import { listVisits, searchVisits } from './support/visitSteps.js';

const NEXT_YEAR = new Date().getFullYear() + 1;
const HEADER = 'Name;Host;Purpose;Destination;Date;Time';
const NOEMI_ROW = `Noemí Díaz;Priya Nair;Audit;Level 4;${NEXT_YEAR}-03-04;09:30`;

function chooseFile(app, content, buttonName = 'Choose a file') {
  const file = { name: 'visitors.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  return app.chooseFiles(buttonName, [file]);
}

async function confirmOneBooking(app) {
  await app.pressButton('Book 1 visit');
  await expect(app.getText('1 booking imported')).toBeVisible();
}

test.beforeEach(async ({ app, guard }) => {
  await app.signIn(guard);
  await app.openMenuEntry('Import bookings');
});

test('a filled template becomes a booking that Search finds', async ({ app }) => {
  const { text: template } = await app.downloadFile('Get the template');

  await chooseFile(app, template + NOEMI_ROW.replaceAll(';', ','));
  await confirmOneBooking(app);

  await app.pressButton('Done');
  await app.openTab('Home');
  await searchVisits(app, 'diaz');
  await expect(app.getCard('Noemí Díaz')).toContainText('Expected');
});

test('the preview shows the number and cause of an invalid row, and saves nothing', async ({
  app,
  guard,
}) => {
  await chooseFile(app, `March visitors\n\n${HEADER}\n${NOEMI_ROW}\nJonas Berg;;Audit;Lobby`);

  await expect(app.getText('Row 5')).toBeVisible();
  await expect(app.getText('Enter the host')).toBeVisible();
  expect(await listVisits(guard)).toEqual([]);
});

test('an ambiguous date is read in the order that the guard chooses', async ({
  app,
  site,
  guard,
  admin,
}) => {
  await admin.patch(`/sites/${site.id}`, { timezone: 'Asia/Kuala_Lumpur' });
  await chooseFile(
    app,
    `${HEADER}\n${NOEMI_ROW.replace(`${NEXT_YEAR}-03-04`, `04/03/${NEXT_YEAR}`)}`
  );

  await app.getControl('radio', 'Month first').click();
  await confirmOneBooking(app);

  expect(await listVisits(guard)).toMatchObject([
    { scheduledAt: `${NEXT_YEAR}-04-03T01:30:00.000Z` },
  ]);
});

test('a file that is chosen again has only duplicates', async ({ app }) => {
  await chooseFile(app, `${HEADER}\n${NOEMI_ROW}`);
  await confirmOneBooking(app);

  await chooseFile(app, `${HEADER}\n${NOEMI_ROW}`, 'Other file');

  await expect(app.getText('0 new · 1 duplicate')).toBeVisible();
});

test('a file that is not UTF-8 is rejected with instructions for saving it', async ({ app }) => {
  await chooseFile(app, Buffer.from(`${HEADER}\n${NOEMI_ROW}`, 'latin1'));

  await expect(app.getText(/choose Save As, then CSV UTF-8/)).toBeVisible();
});
