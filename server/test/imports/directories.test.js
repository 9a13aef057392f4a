import { describe, expect, test } from 'vitest';

import { hostDefinition } from '../../src/imports/definitions/hosts.js';
import { parseImportFile } from '../../src/imports/parseFile.js';

async function parseHostRows(lines, options = {}) {
  const { rows } = await parseImportFile(hostDefinition, Buffer.from(lines.join('\n')), options);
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

test.for([
  ['Total Security,204', 'invalid'],
  ['Total Security,Level 2', 'new'],
  ['Printed Attire,204', 'new'],
])('does not skip the row %s as a footer', async ([line, status]) => {
  expect(await parseHostRows(['Name,Office', line])).toMatchObject([{ status }]);
});

describe('a name that is alone in its row', () => {
  const lines = ['Name,Office', 'Lena Fischer,Level 4', 'Omar Haddad,Level 2'];

  test.for(['FINANCE', 'Logistics', 'Human Resources', 'CUSTOMER CARE', 'Level 4', 'Front desk:'])(
    'is rejected as a heading when it is %s',
    async (name) => {
      const rows = await parseHostRows([...lines, `${name},`]);

      expect(rows[2]).toMatchObject({
        status: 'invalid',
        messages: [expect.stringContaining('This may be a heading')],
      });
    }
  );

  test('is accepted with a warning when it resembles the other names', async () => {
    const rows = await parseHostRows([...lines, 'Priya Nair,']);

    expect(rows[2]).toMatchObject({
      status: 'new',
      messages: ['This row has only a name. Check that it is not a heading.'],
    });
  });

  test.for([
    ['FINANCE', 'invalid'],
    ['Sukarno', 'new'],
    ['PRIYA NAIR', 'new'],
  ])('in a file of only names, %s has the status %s', async ([name, status]) => {
    const rows = await parseHostRows(['Name', name, 'Lena Fischer', 'Omar Haddad']);

    expect(rows.map((row) => row.status)).toEqual([status, 'new', 'new']);
  });
});

describe('a Name column beside an unknown header', () => {
  const lines = ['Name,Voornaam,Office', 'Fischer,Lena,Level 4', 'Haddad,Omar,Level 2'];

  test('is ambiguous when it holds single words', async () => {
    await expect(parseHostRows(lines)).rejects.toThrow('If "Voornaam" is the rest');
  });

  test.for([
    ['Voornaam', 'Lena Fischer'],
    [null, 'Fischer'],
  ])('with the firstName column %s gives %s', async ([firstName, fullName]) => {
    const [row] = await parseHostRows(lines, { columns: { firstName } });

    expect(row.record.fullName).toBe(fullName);
  });

  test('is not ambiguous when it holds whole names', async () => {
    const [row] = await parseHostRows(['Name,Job,Office', 'Lena Fischer,Auditor,Level 4']);

    expect(row.record.fullName).toBe('Lena Fischer');
  });
});

test.for(['Name TBC', 'To be confirmed'])('rejects the placeholder name %s', async (name) => {
  const [row] = await parseHostRows(['Name,Office', `${name},Level 4`]);

  expect(row.messages).toEqual([`Name "${name}": Enter a name`]);
});

test.for(['Guest 1', 'Visitor #2', 'Worker B', 'Driver', 'Plus one', "Lena's guest"])(
  'accepts the generic name %s with a warning',
  async (name) => {
    const [row] = await parseHostRows(['Name,Office', `${name},Level 4`]);

    expect(row).toMatchObject({
      status: 'new',
      messages: ["This does not look like a person's name"],
    });
  }
);

test.for(['Christopher Guest', 'Minnie Driver', 'Guest Relations'])(
  'accepts the name %s',
  async (name) => {
    const [row] = await parseHostRows(['Name,Office', `${name},Level 4`]);

    expect(row.record.fullName).toBe(name);
  }
);
