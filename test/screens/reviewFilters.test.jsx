import { screen, within } from '@testing-library/react-native';

import { createDepotSite } from '../../dev/localServer/apiSession';
import { addMinutesToNow } from '../../dev/sampleData/time';
import { buildWalkIn } from '../../dev/sampleData/visitBuilders';
import {
  createTestSite,
  openMenuEntry,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';

let admin, depot;

function createLongVisit(site, fullName) {
  return admin.post('/visits', buildWalkIn(site, fullName, { checkInAt: addMinutesToNow(-780) }));
}

beforeEach(async () => {
  const { server, site, ...users } = await createTestSite();
  admin = users.admin;
  depot = await createDepotSite(admin);
  await admin.post('/incidents', {
    siteId: site.id,
    category: 'security',
    severity: 'high',
    description: 'Fence cut',
    createdAt: addMinutesToNow(-900),
  });
  await createLongVisit(site, 'Jonas Berg');
  await createLongVisit(depot, 'Grace Okafor');
  await renderSignedIn(server, admin);
  await openMenuEntry('Review list');
  await screen.findByText('Fence cut');
  await screen.findByText(/^3 items/);
});

test('an older but more serious item is listed first', () => {
  const [firstButton] = screen.getAllByLabelText(/^Mark reviewed: /);

  expect(firstButton).toHaveAccessibleName('Mark reviewed: Fence cut');
});

test("the site filter omits the other sites' items", async () => {
  await pressLabel(/^Site: /);
  await pressLabel(depot.name);

  expect(await screen.findByLabelText(/^Mark reviewed: /)).toHaveAccessibleName(
    'Mark reviewed: Grace Okafor'
  );
});

test("the menu's badge is decremented when an item is marked", async () => {
  await pressButton('Mark reviewed: Fence cut');
  await pressDialogButton('Mark as reviewed?', 'Mark reviewed');
  await screen.findByText(/^2 items/);

  await pressButton('Back');

  expect(within(await screen.findByLabelText('Review list')).getByText('2')).toBeOnTheScreen();
});

test('"Mark all reviewed" marks only the items that its dialog counted', async () => {
  await pressLabel(/^Reason: /);
  await pressLabel('On site over 12 h (2)');
  await pressButton('Mark all reviewed');
  await screen.findByLabelText('Mark 2 items as reviewed?');
  await createLongVisit(depot, 'Omar Haddad');

  await pressDialogButton('Mark 2 items as reviewed?', 'Mark reviewed');

  await screen.findByText('Fence cut');
  expect(screen.getAllByLabelText(/^Mark reviewed: /)).toEqual([
    screen.getByLabelText('Mark reviewed: Fence cut'),
    screen.getByLabelText('Mark reviewed: Omar Haddad'),
  ]);
});
