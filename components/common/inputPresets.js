// TextInput props that select the keyboard for each field type.

export const NAME_INPUT = { autoCapitalize: 'words', autoCorrect: false };
export const EMAIL_INPUT = { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false };
export const URL_INPUT = { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false };
export const CODE_INPUT = { autoCapitalize: 'characters', autoCorrect: false };
// iOS has no colon on its number pad; Android falls back to its default keyboard.
export const TIME_INPUT = { keyboardType: 'numbers-and-punctuation', autoCorrect: false };
