import { getEvacuationState, isEvacuationStale } from '../../offline/evacuations';

const buildTimestamp = (time) => time && `2026-03-01T${time}:00.000Z`;
const NOW = buildTimestamp('12:00');

function buildRollCall(id, startTime, { markTime, finishTime, evacuationId = id } = {}) {
  return {
    id,
    evacuationId,
    startedAt: buildTimestamp(startTime),
    lastMarkedAt: buildTimestamp(markTime),
    finishedAt: buildTimestamp(finishTime),
  };
}

function getState(...rollCalls) {
  const rollCallsById = new Map(rollCalls.map((rollCall) => [rollCall.id, rollCall]));
  return getEvacuationState({ rollCalls: rollCallsById, startedIds: [], now: NOW });
}

test.each([
  ['11:29', true],
  ['11:30', false],
])('a last mark at %s sets isStale to %s at 12:00', (markTime, expectedResult) => {
  expect(getState(buildRollCall('drill', '09:00', { markTime })).isStale).toBe(expectedResult);
});

test('an evacuation stays stale when a roll call joins it', () => {
  const state = getState(
    buildRollCall('drill', '09:00'),
    buildRollCall('second', '11:59', { evacuationId: 'drill' })
  );

  expect(state.isStale).toBe(true);
});

test('isEvacuationStale counts from confirmedAt', () => {
  const { evacuationToJoin } = getState(buildRollCall('drill', '09:00'));

  expect(isEvacuationStale(evacuationToJoin, NOW, buildTimestamp('11:45'))).toBe(false);
});

test.each([
  ['11:55', 'open'],
  ['11:45', undefined],
])(
  'after a finished 11:50 evacuation, one with a mark at %s gives evacuationToJoin %s',
  (markTime, expectedId) => {
    const state = getState(
      buildRollCall('open', '11:40', { markTime }),
      buildRollCall('finished', '11:50', { finishTime: '11:52' })
    );

    expect(state.evacuationToJoin?.id).toBe(expectedId);
  }
);
