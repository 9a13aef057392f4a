import { expect, test } from 'vitest';

import { hostDefinition } from '../../src/imports/definitions/hosts.js';
import { parseImportFile } from '../../src/imports/parseFile.js';

async function parseHostRows(lines) {
  const { rows } = await parseImportFile(hostDefinition, Buffer.from(lines.join('\n')), {});
  return rows;
}

test('reads the second phone column where the first is empty', async () => {
  const rows = await parseHostRows([
    'Display name,Mobile Phone,Phone number',
    'Lena Fischer,555 0142,',
    'Omar Haddad,,555 0100',
  ]);

  expect(rows.map((row) => row.record.phone)).toEqual(['555 0142', '555 0100']);
});

test.for([
  ['Block credential', 'True', 'invalid'],
  ['Block credential', 'False', 'new'],
  ['Termination Date', '03/04/2026', 'invalid'],
  ['Termination Date', '0000-00-00', 'new'],
  ['Austritt', '31.12.9999', 'new'],
  ['Employment Status', 'Full-Time', 'new'],
  ['Employee Status', 'Terminated', 'invalid'],
  ['Aktiv', 'WAHR', 'new'],
])('a row whose %s is %s has the status %s', async ([header, cell, status]) => {
  expect(await parseHostRows([`Name,${header}`, `Lena Fischer,${cell}`])).toMatchObject([
    { status },
  ]);
});
