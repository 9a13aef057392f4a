import { expect } from 'vitest';

import { addComment, createIncident } from '../support/incidentFixtures.js';
import { test as siteTest } from '../support/siteTest.js';
import { createVisitor, eraseVisitor, listReviewCauses } from '../support/visitFixtures.js';

const test = siteTest.extend('incident', async ({ guard, admin }) => {
  const visitor = await createVisitor(guard, { fullName: 'Noemí Díaz' });
  const description = 'Noemí Díaz hit the barrier';
  const incident = await createIncident(guard, { severity: 'low', description });
  await eraseVisitor(admin, visitor.id, { mentionIds: [incident.id] });
  return incident;
});

test('a comment queued before the redaction flags its incident', async ({
  guard,
  admin,
  incident,
}) => {
  await addComment(guard, incident, { text: 'Noemí Díaz paid', createdAt: incident.createdAt });

  expect(await listReviewCauses(admin, incident)).toEqual(['sent_after_erasure']);
});

test('a comment written after the redaction adds no flag', async ({ guard, admin, incident }) => {
  await addComment(guard, incident);

  expect(await listReviewCauses(admin, incident)).toEqual([]);
});
