import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { listSiteItems } from '../../dev/localServer/apiSession';
import { selectSeverity } from '../support/pickerSteps';
import {
  createFakeSite,
  fillFields,
  openSetting,
  pressButton,
  renderSignedIn,
} from '../support/renderApp';
import { registerWalkIn } from '../support/visitSteps';

let supervisor;
beforeEach(async () => {
  const fixture = await createFakeSite();
  supervisor = fixture.supervisor;
  await renderSignedIn(fixture.server, supervisor);
});

test("a form submits the value of the platform's picker", async () => {
  await pressButton('Incident');
  await fillFields({ Description: 'Barrier hit by a van' });

  await selectSeverity('critical');
  await pressButton('Report incident');

  await screen.findByText('Incident reported');
  expect(await listSiteItems(supervisor, '/incidents')).toMatchObject([{ severity: 'critical' }]);
});

test('a coordinate field has a keyboard type with a minus sign', async () => {
  await openSetting('Geofence');

  expect(await screen.findByLabelText('Latitude')).toHaveProp(
    'keyboardType',
    Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' })
  );
});

test('a message is announced explicitly only on iOS, which has no live regions', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();

  await registerWalkIn();

  await screen.findByText(/^Jonas Berg checked in/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(
    Platform.select({ ios: 1, android: 0 })
  );
});
