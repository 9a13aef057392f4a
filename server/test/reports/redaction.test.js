import { expect, test } from 'vitest';

import {
  indexIdentities,
  indexNameParts,
  redactText,
} from '../../src/reports/siteSummary/redaction.js';

const PEOPLE = [
  { fullName: 'Noemí Díaz-Park', plate: 'WXY 1234' },
  { fullName: '张伟' },
  { fullName: 'Дмитрий Ёлкин' },
  { fullName: null, plate: null },
];
const INDEXES = [indexIdentities(PEOPLE), indexNameParts(PEOPLE)];

test.for([
  ['noemi diaz park fell', '[visitor] fell'],
  ["Ms Diaz's bag", "Ms [visitor]'s bag"],
  ['DIAZ NOEMI left', '[visitor] left'],
  ['访客张伟在大厅摔倒', '访客[visitor]在大厅摔倒'],
  ['Ёлкин упал', '[visitor] упал'],
  ['Van wxy-1234 hit the gate', 'Van [plate] hit the gate'],
  ['Call +44 (20) 7946-0958 or n.diaz@example.com.', 'Call [number] or [email].'],
])('redacts %s', ([text, expected]) => {
  expect(redactText(text, INDEXES)).toBe(expected);
});

test.for([
  'Oil in the car park',
  'Parking level 2, bay 114',
  'On 2026-03-02 09:00-17:00',
  'Shift 2200-0600',
])('preserves %s', (text) => {
  expect(redactText(text, INDEXES)).toBe(text);
});
