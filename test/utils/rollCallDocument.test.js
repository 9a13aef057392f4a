import { buildRollCallDocument } from '../../components/rollCall/rollCallDocument';

function listElementTexts(html, tagName) {
  return [...html.matchAll(`<${tagName}>(.*?)</${tagName}>`)].map(([, text]) => text);
}

test("renders each of a person's values under its own column header", () => {
  const person = {
    id: 'person-1',
    kind: 'visitor',
    fullName: 'Jonas Berg',
    company: 'Northwind',
    hostName: 'Priya Nair',
    destination: 'Lobby',
  };
  const evacuation = { startedAt: '2026-03-01T10:00:00Z', rollCalls: [], people: [person] };

  const { html } = buildRollCallDocument(evacuation, { name: 'Harbour Tower', timezone: 'UTC' });

  const headers = listElementTexts(html, 'th');
  expect(listElementTexts(html, 'td').map((text, index) => [headers[index], text])).toEqual([
    ['Name', 'Jonas Berg'],
    ['Type', 'Visitor'],
    ['Company', 'Northwind'],
    ['Host', 'Priya Nair'],
    ['Destination', 'Lobby'],
    ['Status', 'Missing'],
  ]);
});
