import { getSheetFormat } from '../../utils/pageFormats';

test.each([
  ['America/New_York', 612, 792],
  ['America/Toronto', 612, 792],
  ['Asia/Manila', 612, 792],
  ['America/Sao_Paulo', 595, 842],
  ['Asia/Calcutta', 595, 842],
  ['Europe/London', 595, 842],
  ['UTC', 595, 842],
])('the sheet for %s is %i × %i pt', (timezone, widthPt, heightPt) => {
  expect(getSheetFormat(timezone)).toEqual({ widthPt, heightPt, marginPt: 28 });
});
