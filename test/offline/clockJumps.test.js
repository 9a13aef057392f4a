import { HOUR_MS } from '@gatebook/domain/time';
import { randomUUID } from 'node:crypto';

import { buildCreateIncidentAction } from '../../offline/incidentActions';
import { TestDevice } from '../support/TestDevice';
import { FAULTS } from '../support/faultProxy';
import { setUpServer } from '../support/testServers';
import { waitUntil } from '../support/waitUntil';

const fixture = setUpServer();
let device;
beforeEach(async () => {
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
});

/** How many whole hours the app's time is ahead of the real time. */
function getHoursAhead() {
  return Math.floor((Date.parse(device.getTimestamp()) - Date.now()) / HOUR_MS + 0.5);
}

describe('offline, with a stored offset for a clock that is 5 hours fast', () => {
  beforeEach(async () => {
    device.clockOffsetMs = 5 * HOUR_MS;
    await device.syncWithServer();
    device.goOffline();
  });

  test.each([
    ['backward', 0],
    ['forward', 7],
  ])('a %s jump drops the offset', (_direction, hourCount) => {
    device.clockOffsetMs = hourCount * HOUR_MS;

    expect(getHoursAhead()).toBe(hourCount);
  });

  test('a dropped offset is not restored by a restart', async () => {
    device.clockOffsetMs = 7 * HOUR_MS;
    device.getTimestamp();

    await device.restartApp();

    expect(getHoursAhead()).toBe(7);
  });

  test('2 hours of sleep keep the offset after the return to the foreground', () => {
    device.clockOffsetMs += 2 * HOUR_MS;

    device.services.appLifecycle.emitForeground();

    expect(getHoursAhead()).toBe(2);
  });

  test('2 hours of sleep keep the offset while the app is in the background', () => {
    device.services.appLifecycle.isInForeground = () => false;

    device.clockOffsetMs += 2 * HOUR_MS;

    expect(getHoursAhead()).toBe(2);
  });

  test('a backward jump in the background drops the offset', () => {
    device.clockOffsetMs = 0;

    device.services.appLifecycle.emitForeground();

    expect(getHoursAhead()).toBe(0);
  });

  test.each([
    ['earlier', 'drops', 0, 0],
    ['later', 'keeps', 7, 2],
  ])(
    'a clock that is %s at launch %s the offset',
    async (_clock, _result, hourCount, expectedHours) => {
      device.services = {
        ...device.services,
        getDeviceTime: () => Date.now() + hourCount * HOUR_MS,
      };

      await device.restartApp();

      expect(getHoursAhead()).toBe(expectedHours);
    }
  );
});

test('a jump during a long poll starts a pull that measures the offset', async () => {
  const urls = [];
  device.network.selectFault = (request) => {
    urls.push(request.url);
    return FAULTS.none;
  };
  await waitUntil(() => urls.some((url) => url.includes('timeoutSeconds=45')));

  device.clockOffsetMs = 24 * HOUR_MS;

  await waitUntil(() => getHoursAhead() === 0);
  expect(urls).toContainEqual(expect.stringContaining('timeoutSeconds=0'));
});

test('an incident queued after an offline jump of a year is on the review list', async () => {
  device.goOffline();
  device.clockOffsetMs = 365 * 24 * HOUR_MS;
  const fields = { category: 'safety', severity: 'low', description: 'Oil spill' };
  await device.submitAction(buildCreateIncidentAction(randomUUID(), fields));

  await device.goOnline();

  const { items } = await fixture.supervisor.get('/review-items');
  expect(items).toMatchObject([{ title: 'Oil spill', causes: ['clock_skew'] }]);
});
