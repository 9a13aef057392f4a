import { INCIDENT_SEVERITIES } from '@gatebook/domain/incidents';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from './renderApp';

/** Emits the event of the native picker, which iOS shows in a sheet and Android over the field. */
export const selectSeverity = Platform.select({
  async ios(severity) {
    await pressButton(/^Severity/);
    const nativeEvent = { newValue: severity, newIndex: INCIDENT_SEVERITIES.indexOf(severity) };
    fireEvent((await screen.findAllByLabelText('Severity')).at(-1), 'change', { nativeEvent });
    await pressButton('Done');
  },
  async android(severity) {
    const nativeEvent = { position: INCIDENT_SEVERITIES.indexOf(severity) };
    fireEvent(await screen.findByLabelText('Severity'), 'select', { nativeEvent });
  },
});
