import { screen } from '@testing-library/react-native';

import { listSiteItems } from '../../dev/localServer/apiSession';
import { getMorningTimezone } from '../../dev/sampleData/time';
import { selectPickerOption } from '../support/pickerSteps';
import {
  createTestSite,
  fillFields,
  openMenuEntry,
  openSetting,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';

let server, site, guard, supervisor;
beforeEach(async () => {
  ({ server, site, guard, supervisor } = await createTestSite({ timezone: getMorningTimezone() }));
});

describe('Settings > Staffing', () => {
  async function openStaffing() {
    await renderSignedIn(server, supervisor);
    await openSetting('Staffing');
  }

  async function openExistingRule() {
    const rule = { weekdays: [1], startTime: '19:00', endTime: '07:00', guardCount: 1 };
    await supervisor.post('/staffing-rules', { siteId: site.id, ...rule });
    await openStaffing();
    await pressLabel(/^1 guard/);
  }

  test('creates a rule', async () => {
    await openStaffing();
    await pressButton('New staffing rule');
    await fillFields({ From: '7pm', Until: '0700', 'Guards needed': '2' });

    await pressButton('Save rule');

    expect(await screen.findByLabelText(/^2 guards, Every day.*19:00 to 07:00/)).toBeOnTheScreen();
  });

  test('edits a rule', async () => {
    await openExistingRule();
    await fillFields({ 'Guards needed': '3' });

    await pressButton('Save rule');

    expect(await screen.findByText('3 guards')).toBeOnTheScreen();
  });

  test('deletes a rule', async () => {
    await openExistingRule();

    await pressButton('Delete rule');
    await pressDialogButton('Delete this rule?', 'Delete');

    expect(await screen.findByText('No staffing rules')).toBeOnTheScreen();
  });

  test("changes the site's maxShiftHours", async () => {
    await openStaffing();
    await pressButton('Longest shift');
    await fillFields({ Hours: '25' });

    await pressButton('Save');

    expect(await screen.findByText('25 h')).toBeOnTheScreen();
  });
});

describe('the missed shift form', () => {
  beforeEach(async () => {
    await renderSignedIn(server, supervisor);
    await openMenuEntry('Time clock');
    await pressButton('Add a missed shift');
  });

  test('adds a whole shift', async () => {
    await selectPickerOption('Person', guard.id, 1);
    await fillFields({ 'Clock-in time': '01:00', 'Clock-out time': '09:00', Reason: 'No phone' });
    await screen.findByText('That is a shift of 8 h');

    await pressButton('Add shift');

    await pressLabel('Hours');
    expect(await screen.findByLabelText('Amir Rahman, 1 shift, 8 h')).toBeOnTheScreen();
  });

  test('dates a whole shift yesterday when its start time is later than now', async () => {
    await selectPickerOption('Person', guard.id, 1);
    await fillFields({ 'Clock-in time': '22:00', 'Clock-out time': '06:00', Reason: 'No phone' });
    await screen.findByText('That is a shift of 8 h');

    await pressButton('Add shift');

    await pressLabel('Hours');
    expect(await screen.findByLabelText('Amir Rahman, 1 shift, 8 h')).toBeOnTheScreen();
  });

  test('adds only a clock-in', async () => {
    await pressLabel('Clock-in only');
    await selectPickerOption('Person', guard.id, 1);
    await fillFields({ 'Clock-in time': '07:00', Reason: 'No phone' });

    await pressButton('Add clock-in');

    await screen.findByText('Added by supervisor');
    expect(await listSiteItems(guard, '/shifts')).toMatchObject([{ isOpen: true }]);
  });

  test('requires a person', async () => {
    await pressButton('Add shift');

    expect(await screen.findByText('Choose a person')).toBeOnTheScreen();
  });
});
