import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, submitSignIn } from './renderApp';
import { TEST_PIN } from '../../dev/testLogins';

/** Waits for `prompt`, and presses the digits of `pin`. */
export async function enterPin(prompt, pin = TEST_PIN) {
  await screen.findByText(prompt);
  await screen.findByLabelText('0 of 6 digits entered');
  for (const digit of pin) fireEvent.press(screen.getByLabelText(digit));
}

export async function submitNewPin() {
  await enterPin('Choose a 6-digit PIN');
  await enterPin('Enter the same PIN again');
}

/** From a tab, for a user without a PIN. */
export async function setPinAndLock() {
  await pressButton('Account');
  await pressButton('Switch user');
  await submitNewPin();
  await screen.findByText('Who is on duty?');
}

/** Locks the active user's session, and signs `user` in. */
export async function addDeviceUser(user) {
  await setPinAndLock();
  await pressButton('Sign in with a password');
  await submitSignIn(user);
  await screen.findByLabelText(/^\d+ on site$/);
}
