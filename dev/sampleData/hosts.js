// Name, destination, phone and email. The sample visits name the first three.
const SAMPLE_HOSTS = [
  ['Lena Fischer', 'Level 4', '+60 12-555 0104', 'lena.fischer@example.com'],
  ['Omar Haddad', 'Dock 2', '+60 12-555 0102'],
  ['Priya Nair', 'Level 9', null, 'priya.nair@example.com'],
  ['John Smith', 'Level 2', '+60 12-555 0112'],
  ['John Smith', 'Level 7', '+60 12-555 0117'],
];

export async function seedHosts({ site, supervisor }) {
  for (const [fullName, destination, phone, email] of SAMPLE_HOSTS) {
    await supervisor.post('/hosts', { siteId: site.id, fullName, destination, phone, email });
  }
}
