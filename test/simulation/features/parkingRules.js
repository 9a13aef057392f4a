import { parkingRuleCollection } from '../../../caching/parkingRuleQueries';
import { buildCarParkingRule } from '../../../dev/sampleData/visitBuilders';

// Settings need a connection, so the supervisor changes them through an API session of their own.

/** Without a grace period, a stay of milliseconds costs one hour. */
async function createRule({ site, supervisor, ruleIdByVehicleType }, vehicleType) {
  const body = { ...buildCarParkingRule(site), vehicleType, graceMinutes: 0 };
  ruleIdByVehicleType.set(vehicleType, (await supervisor.post('/parking-rules', body)).id);
}

async function toggleVanRule(sequence) {
  const ruleId = sequence.ruleIdByVehicleType.get('van');
  sequence.ruleIdByVehicleType.delete('van');
  if (ruleId) await sequence.supervisor.delete(`/parking-rules/${ruleId}`);
  else await createRule(sequence, 'van');
}

async function changeCarRate(sequence) {
  const ruleId = sequence.ruleIdByVehicleType.get('car');
  const ratePerHourMinor = 3000 + sequence.getNextNumber();
  await sequence.supervisor.patch(`/parking-rules/${ruleId}`, { ratePerHourMinor });
}

/** Each sequence starts with a rule for cars and none for vans. */
async function createRecords(sequence) {
  const rules = sequence.devices[0].getVisibleRecords(parkingRuleCollection);
  sequence.ruleIdByVehicleType = new Map(rules.map((rule) => [rule.vehicleType, rule.id]));
  if (!sequence.ruleIdByVehicleType.has('car')) await createRule(sequence, 'car');
  if (sequence.ruleIdByVehicleType.has('van')) await toggleVanRule(sequence);
}

export const parkingRuleFeature = {
  collections: [{ collection: parkingRuleCollection }],
  createRecords,
  steps: {
    toggleVanRule: { weight: 2, runStep: toggleVanRule },
    changeCarRate: { weight: 1, runStep: changeCarRate },
  },
};
