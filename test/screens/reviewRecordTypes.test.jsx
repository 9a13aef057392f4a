import { screen } from '@testing-library/react-native';

import { createBodyTransform, FAULTS } from '../support/faultProxy';
import { createTestSite, openMenuEntry, pressLabel, renderSignedIn } from '../support/renderApp';

const FUTURE_TIME = '2999-01-01T00:00:00.000Z';

let fixture;
beforeEach(async () => {
  fixture = await createTestSite();
});

async function openReviewList() {
  await renderSignedIn(fixture.server, fixture.supervisor);
  await openMenuEntry('Review list');
}

test.each([
  ['Roll call', '/roll-calls', { startedAt: FUTURE_TIME }],
  [
    'Daily report',
    '/daily-reports',
    { date: '2026-03-01', summary: 'Quiet', submittedAt: FUTURE_TIME },
  ],
])('a "%s" item opens its record, which shows the flag', async (label, path, body) => {
  await fixture.guard.post(path, { ...body, siteId: fixture.site.id });
  await openReviewList();

  await pressLabel(new RegExp(`^Amir Rahman, ${label} · .*, Device clock ahead$`));

  expect(await screen.findByText(/^Device clock ahead\. /)).toBeOnTheScreen();
});

describe('an item with an unknown record type and cause', () => {
  beforeEach(async () => {
    await fixture.guard.post('/roll-calls', { siteId: fixture.site.id, startedAt: FUTURE_TIME });
    const replaceItem = createBodyTransform((page) => ({
      ...page,
      items: [{ ...page.items[0], recordType: 'key_loan', causes: ['not_returned'] }],
    }));
    fixture.server.selectFault = ({ url }) =>
      url.startsWith('/review-items') ? replaceItem : FAULTS.none;
    await openReviewList();
  });

  test('is listed with humanized identifiers', async () => {
    expect(
      await screen.findByLabelText(/^Amir Rahman, Key loan · .*, Not returned$/)
    ).toBeOnTheScreen();
  });

  test('shows a warning when it is opened', async () => {
    await pressLabel(/^Amir Rahman, Key loan/);

    expect(await screen.findByText(/^Update Gatebook to open/)).toBeOnTheScreen();
  });
});
