/**
 * @param {import('./schema').NewPatrolSchedule} schedule
 * @returns {Promise<import('./schema').PatrolSchedule>}
 */
export async function createPatrolSchedule(client, schedule) {
  const { data } = await client.post('/patrol-schedules', schedule);
  return data;
}

/**
 * @param {import('./schema').PatrolScheduleChanges} changes
 * @returns {Promise<import('./schema').PatrolSchedule>}
 */
export async function updatePatrolSchedule(client, id, changes) {
  const { data } = await client.patch(`/patrol-schedules/${id}`, changes);
  return data;
}

export async function deletePatrolSchedule(client, id) {
  await client.delete(`/patrol-schedules/${id}`);
}
