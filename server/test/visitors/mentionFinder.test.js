import { expect, test } from 'vitest';

import { createMentionFinder } from '../../src/erasure/mentionFinder.js';

test.for([
  [{ fullName: 'Noemí Díaz' }, 'Asked DIAZ, noemi to wait', 'Asked [erased] to wait'],
  [{ fullName: 'Noemí Díaz' }, "Found Ms Diaz's bag", "Found Ms [erased]'s bag"],
  [{ fullName: 'Noemí Díaz' }, 'Diazepam found', 'Diazepam found'],
  [{ fullName: 'Noemí Díaz' }, 'gave noemi a badge', 'gave [erased] a badge'],
  [{ fullName: 'Amat' }, 'I am at the gate', 'I am at the gate'],
  [{ fullName: 'Will van Dyke' }, 'I will move the van', 'I will move the van'],
  [{ fullName: "Mary-Ann O'Brien" }, 'Mary Obrien called', '[erased] called'],
  [{ fullName: 'Suharto' }, 'suharto called', '[erased] called'],
  [{ fullName: '王小明' }, '访客王小明已离开', '访客[erased]已离开'],
  [{ fullName: 'สมชาย ใจดี' }, 'พบสมชายใจดีที่ประตู', 'พบ[erased]ที่ประตู'],
  [{ fullName: 'علي حسن' }, 'وصل علی حسن اليوم', 'وصل [erased] اليوم'],
  [{ phone: '+60 12-555 0177' }, 'Call 012 555 0177.', 'Call [erased].'],
  [{ email: 'nd@example.com' }, 'Mailed ND@example.com today', 'Mailed [erased] today'],
  [{ plate: 'WXY4821' }, 'Van wxy 4821 left', 'Van [erased] left'],
])('redacts %j in "%s"', ([identity, text, expectedText]) => {
  expect(createMentionFinder([identity]).redactText(text)).toBe(expectedText);
});

test.for([
  [{ fullName: 'Noemí Díaz' }, 'Carlos Díaz, Noemí Díaz and Bo', ['Noemí Díaz']],
  [{ fullName: 'Noemí Díaz' }, 'Asked DIAZ, noemi to wait', ['DIAZ, noemi']],
  [{ fullName: 'Noemí Díaz' }, 'Carlos Díaz, Noemí Ruiz and Bo', []],
  [{ fullName: 'Ahmad bin Ismail' }, 'Rashid bin Ismail called', []],
  [{ fullName: 'Tan Wei' }, 'Tan Wei Ming called', []],
  [{ fullName: 'Ali' }, 'Muhammad Ali called', []],
  [{ plate: 'WXY4821' }, 'Victor drove WXY 4821', []],
])('finds the certain mentions of %j in "%s"', ([identity, text, expectedTexts]) => {
  const mentions = createMentionFinder([identity]).findMentions(text);

  const certainMentions = mentions.filter(({ isPossible }) => !isPossible);
  expect(certainMentions.map(({ start, end }) => text.slice(start, end))).toEqual(expectedTexts);
});
