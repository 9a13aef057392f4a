import { INCIDENT_SEVERITIES } from '@gatebook/domain/incidents';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from './renderApp';

/** Selects an option of a FormPickerField under the iOS preset. */
export async function selectPickerOption(label, newValue, newIndex) {
  await pressButton(new RegExp(`^${label}`));
  const nativeEvent = { newValue, newIndex };
  fireEvent((await screen.findAllByLabelText(label)).at(-1), 'change', { nativeEvent });
  await pressButton('Done');
}

/** Emits the event of the native picker, which iOS shows in a sheet and Android over the field. */
export const selectSeverity = Platform.select({
  ios: (severity) =>
    selectPickerOption('Severity', severity, INCIDENT_SEVERITIES.indexOf(severity)),
  async android(severity) {
    const nativeEvent = { position: INCIDENT_SEVERITIES.indexOf(severity) };
    fireEvent(await screen.findByLabelText('Severity'), 'select', { nativeEvent });
  },
});
