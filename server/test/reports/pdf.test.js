import { expect } from 'vitest';

import { createSite, createUser } from '../support/fixtures.js';
import { createIncident } from '../support/incidentFixtures.js';
import {
  insertNumberedVisits,
  MARCH_TIMESTAMP,
  readPdfActualTexts,
  readPdfPages,
  readPdfText,
} from '../support/reportFiles.js';
import { SHAPED_NAMES, UNSHAPED_NAMES } from '../support/scriptSamples.js';
import { test } from '../support/siteTest.js';
import { buildVisitor, createWalkIn } from '../support/visitFixtures.js';

function createNamedVisit(user, fullName) {
  return createWalkIn(user, { visitor: buildVisitor(fullName), checkInAt: MARCH_TIMESTAMP });
}

test('starts with the title, site, range and timezone', async ({ supervisor }) => {
  expect(await readPdfText(supervisor)).toMatch(
    /^Visit report Harbour Tower 1 March 2026 – 31 March 2026 · Times in Asia\/Kuala_Lumpur/
  );
});

test.for([
  ['visitor', 'No visitors on these dates.'],
  ['visit', 'No visits on these dates.'],
  ['patrol', 'No patrols on these dates.'],
  ['incident', 'No incidents on these dates.'],
  ['time_clock', 'No shifts on these dates.'],
  ['daily_report', 'No daily reports on these dates.'],
])(
  'renders an empty %s report as one page with the empty state',
  async ([type, notice], { supervisor }) => {
    expect(await readPdfPages(supervisor, { type })).toEqual([expect.stringContaining(notice)]);
  }
);

test('scales the chart to the maximum daily count and labels the days', async ({ supervisor }) => {
  await insertNumberedVisits(supervisor, 35);

  const text = await readPdfText(supervisor, { to: '2026-03-03' });

  expect(text).toContain('Visits by day 0 20 40 1 Mar 2 Mar 3 Mar');
});

test('renders 1,001 visits as 1,001 rows in time order', async ({ supervisor }) => {
  await insertNumberedVisits(supervisor, 1001);

  const text = await readPdfText(supervisor);

  expect(text.match(/Host \d+/g)).toEqual(
    Array.from({ length: 1001 }, (_, index) => `Host ${index + 1}`)
  );
});

test('repeats the header row and numbers every page', async ({ supervisor }) => {
  await insertNumberedVisits(supervisor, 20);

  expect(await readPdfPages(supervisor)).toEqual([
    expect.stringMatching(/Visitor Company Phone Email .+ Page 1 of 3$/),
    expect.stringMatching(/Visitor Company Phone Email .+ Page 2 of 3$/),
    expect.stringMatching(/Visitor Company Phone Email .+ Page 3 of 3$/),
  ]);
});

test('splits a 10,000-character description across pages', async ({ supervisor }) => {
  const words = Array.from({ length: 1000 }, (_, index) => `word${10_000 + index}`);
  const description = `${words.join(' ')}.`;
  await createIncident(supervisor, { description, createdAt: MARCH_TIMESTAMP });

  const pages = await readPdfPages(supervisor, { type: 'incident' });

  expect(pages.length).toBeGreaterThan(2);
  expect(pages.join(' ').match(/word\d+/g)).toEqual(words);
});

test('does not truncate a 200-character site name', async () => {
  const supervisor = await createUser('supervisor', [await createSite({ name: 'W'.repeat(200) })]);

  const text = await readPdfText(supervisor);

  expect(text.replaceAll(' ', '')).toContain('W'.repeat(200));
});

test.for(Object.entries(UNSHAPED_NAMES))(
  'renders a name in %s as extractable text',
  async ([, fullName], { supervisor }) => {
    await createNamedVisit(supervisor, fullName);

    expect(await readPdfText(supervisor)).toContain(fullName);
  }
);

test.for(['Thai', 'Devanagari'])(
  'writes a name in %s as ActualText',
  async (script, { supervisor }) => {
    await createNamedVisit(supervisor, SHAPED_NAMES[script]);

    expect(await readPdfActualTexts(supervisor)).toEqual([SHAPED_NAMES[script]]);
  }
);

test('writes a name in Arabic as ActualText in visual order', async ({ supervisor }) => {
  await createNamedVisit(supervisor, SHAPED_NAMES.Arabic);

  const [actualText] = await readPdfActualTexts(supervisor);

  expect([...actualText].reverse().join('')).toBe(SHAPED_NAMES.Arabic);
});

test('draws the words of an Arabic name from right to left', async ({ supervisor }) => {
  // pdf.js reads glyphs, and the font draws a dotted letter as two. This name has no dots.
  await createNamedVisit(supervisor, 'محمد صلاح عمر');

  expect(await readPdfText(supervisor)).toContain('محمد صلاح عمر');
});

test('writes a character without a glyph as ActualText', async ({ supervisor }) => {
  await createNamedVisit(supervisor, 'ᏣᎳᎩ');

  expect(await readPdfActualTexts(supervisor)).toEqual(['ᏣᎳᎩ']);
});

test('refers to the CSV on a page that has a character without a glyph', async ({ supervisor }) => {
  await createNamedVisit(supervisor, 'ᏣᎳᎩ');

  expect(await readPdfText(supervisor)).toContain('The CSV of this report has it.');
});

test('does not refer to the CSV for Tamil, Hebrew and Bengali', async ({ supervisor }) => {
  await createNamedVisit(supervisor, 'முருகன் செல்வம் דוד כהן রহিম উদ্দিন');

  expect(await readPdfText(supervisor)).not.toContain('CSV');
});
