import { buildPrintDocument, escapeHtml } from '../../utils/html';
import { CARD_FORMAT } from '../../utils/pageFormats';

test('escapeHtml escapes markup and both quotes', () => {
  expect(escapeHtml(`<b>"Dock" & Guard's</b>`)).toBe(
    '&lt;b&gt;&quot;Dock&quot; &amp; Guard&#39;s&lt;/b&gt;'
  );
});

test('buildPrintDocument escapes the title', () => {
  const { html } = buildPrintDocument({
    title: '</title>',
    css: '',
    bodyHtml: '',
    pageFormat: CARD_FORMAT,
  });

  expect(html).toContain('<title>&lt;/title&gt;</title>');
});
