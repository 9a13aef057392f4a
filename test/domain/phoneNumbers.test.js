import { createTextFields } from '@gatebook/domain/textFields';
import { z } from 'zod';

const { optionalPhone } = createTextFields(z);

test.each([
  ['\u202a+60 12-555 0142\u202c', '+60 12-555 0142'],
  ['\u200e +971 50\u200f 123 4567', '+971 50 123 4567'],
  ['＋８１（３）１２３４ー５６７８', '+８１(３)１２３４-５６７８'],
  ['٠١٢٥٥٥٠١٤٢ x٧', '٠١٢٥٥٥٠١٤٢ x٧'],
  ['\u200e', null],
])('the phone number %j parses to %j', (text, expectedPhone) => {
  expect(optionalPhone.parse(text)).toBe(expectedPhone);
});

test.each(['call me', '\u202a12\u202c'])('the phone number %j is invalid', (text) => {
  expect(optionalPhone.safeParse(text).success).toBe(false);
});
