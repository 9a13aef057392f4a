import { buildPrintablePage, escapeHtml } from '../../utils/html';

test('escapeHtml escapes markup and both quotes', () => {
  expect(escapeHtml(`<b>"Dock" & Guard's</b>`)).toBe(
    '&lt;b&gt;&quot;Dock&quot; &amp; Guard&#39;s&lt;/b&gt;'
  );
});

test('buildPrintablePage escapes the title', () => {
  const html = buildPrintablePage({ title: '</title>', css: '', bodyHtml: '' });

  expect(html).toContain('<title>&lt;/title&gt;</title>');
});
