import { screen } from '@testing-library/react-native';

import { buildBooking } from '../../dev/sampleData/visitBuilders';
import {
  createFakeSite,
  fillFields,
  openMenuEntry,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';

test('creates a visitor', async () => {
  const { server, guard } = await createFakeSite();
  await renderSignedIn(server, guard);
  await openMenuEntry('Visitors');
  await pressButton('New visitor');
  await fillFields({ Name: 'Kofi Mensah', Company: 'Nordfrakt' });

  await pressButton('Save visitor');

  expect(await screen.findByLabelText('Kofi Mensah, Nordfrakt')).toBeOnTheScreen();
});

describe('Visitor detail', () => {
  beforeEach(async () => {
    const { server, site, guard } = await createFakeSite();
    const booking = await guard.post('/visits', buildBooking(site, 'Kofi Mensah'));
    await guard.delete(`/visits/${booking.id}`);
    await renderSignedIn(server, guard);
    await openMenuEntry('Visitors');
    await pressLabel(/^Kofi Mensah/);
  });

  test('edits a visitor', async () => {
    await pressButton('Edit visitor');
    await fillFields({ Company: 'Nordfrakt' });

    await pressButton('Save visitor');

    expect(await screen.findByText('Nordfrakt')).toBeOnTheScreen();
  });

  test('deletes a visitor who has no visits', async () => {
    await pressButton('Delete visitor');
    await pressDialogButton('Delete this visitor?', 'Delete');

    expect(await screen.findByText('No visitors yet')).toBeOnTheScreen();
  });
});
