import { screen } from '@testing-library/react-native';

import { openMenuEntry, pressButton } from './renderApp';

export async function openNewRollCall() {
  await openMenuEntry('Roll calls');
  await pressButton('New roll call');
}

export async function startRollCall(buttonLabel = 'Start roll call') {
  await openNewRollCall();
  await pressButton(buttonLabel);
  await screen.findByLabelText('Finish roll call');
}
