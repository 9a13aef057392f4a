import { NavigationContext } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import AlertCauseButton from '../../components/alerts/AlertCauseButton';

test.each([
  [[], 'ScheduledPatrols', {}],
  [[{ patrolSessionId: 'patrol-1' }], 'PatrolSessionDetail', { patrolSessionId: 'patrol-1' }],
])('an alert with unfinishedPatrols %j opens %s', (unfinishedPatrols, screenName, params) => {
  const alert = { type: 'patrol_overdue', siteId: 'site-1', overduePatrols: { unfinishedPatrols } };
  const navigate = jest.fn();
  render(
    <NavigationContext value={{ navigate }}>
      <AlertCauseButton alert={alert} />
    </NavigationContext>
  );

  fireEvent.press(screen.getByRole('button'));

  expect(navigate).toHaveBeenCalledWith(screenName, { ...params, viewedSiteId: 'site-1' });
});
