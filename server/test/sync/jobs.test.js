import { MINUTES_PER_DAY } from '@gatebook/domain/time';
import { expect } from 'vitest';

import { parseConfig } from '../../src/config.js';
import { jobTypes } from '../../src/jobTypes.js';
import { createLogger } from '../../src/logger.js';
import { listAlerts, raiseSos } from '../support/alertFixtures.js';
import { expectFeedToFollow } from '../support/feedAssertions.js';
import { countSiteRows, createUser, getSuccessBody } from '../support/fixtures.js';
import { getDeliveryStatus, getEventTypes, selectJobs, test } from '../support/linkedSiteTest.js';
import { createCheckpoint, createRoute, createPatrolSchedule } from '../support/patrolFixtures.js';
import {
  createIdleRollCall,
  createRollCall,
  finishRollCall,
  getEvacuation,
} from '../support/rollCallFixtures.js';
import { createStaffingRule } from '../support/staffingFixtures.js';
import { database, db } from '../support/testServer.js';
import { addMinutesToNow } from '../support/time.js';
import { createWalkIn } from '../support/visitFixtures.js';
import { createWatchlistEntry } from '../support/watchlistFixtures.js';

const config = parseConfig({ DATABASE_URL: database.url, ACCESS_CONTROL_ALLOW_LOOPBACK: 'true' });
const dependencies = { config, db, logger: createLogger('silent') };

/**
 * A case creates the records that its job changes. It returns the `job` for `runJob`, and
 * `expectEffect`, which asserts that the job changed them.
 */
const CASES_BY_JOB_NAME = {
  async access_control({ guard, receiver }) {
    receiver.mode = 'error';
    const visit = await createWalkIn(guard);
    receiver.mode = 'ok';
    const [{ data }] = await selectJobs(visit);
    return {
      job: { data, createdOn: new Date() },
      expectEffect: async () => expect(await getDeliveryStatus(guard, visit)).toBe('notified'),
    };
  },

  async alert_event({ site, guard, supervisor, receiver }) {
    const alert = await raiseSos(guard);
    await getSuccessBody(
      supervisor.patch(`/sites/${site.id}`, { accessControlEvents: ['alert.raised'] })
    );
    return {
      job: { data: { alertId: alert.id, eventName: 'raised' } },
      expectEffect: () => expect(getEventTypes(receiver)).toEqual(['alert.raised']),
    };
  },

  async check_staffing({ site, supervisor }) {
    await createStaffingRule(supervisor, { validFrom: addMinutesToNow(-20) });
    return { expectEffect: async () => expect(await countSiteRows('alerts', site)).toBe(1) };
  },

  async resolve_idle_evacuations({ guard }) {
    await createIdleRollCall(guard);
    return {
      expectEffect: async () => expect(await listAlerts(guard)).toEqual([]),
    };
  },

  async add_omitted_people({ guard }) {
    const rollCall = await createRollCall(guard);
    await finishRollCall(guard, rollCall, { addsOmittedPeople: true });
    await createWalkIn(guard, { checkInAt: addMinutesToNow(-5) });
    return {
      expectEffect: async () => expect((await getEvacuation(guard, rollCall)).personCount).toBe(1),
    };
  },

  async check_overdue_patrols({ supervisor }) {
    const route = await createRoute(supervisor, [await createCheckpoint(supervisor)]);
    await createPatrolSchedule(supervisor, route, { validFrom: addMinutesToNow(-120) });
    return {
      expectEffect: async () =>
        expect(await listAlerts(supervisor)).toMatchObject([{ type: 'patrol_overdue' }]),
    };
  },

  async watchlist_screening({ site, guard, supervisor }) {
    const entry = await createWatchlistEntry(supervisor);
    const { visitorId } = await createWalkIn(guard);
    // The API would screen this edit itself.
    await db.query(`UPDATE visitors SET full_name = $2 WHERE id = $1`, [visitorId, entry.fullName]);
    return {
      job: { data: { siteId: site.id, userId: supervisor.id, entryIds: [entry.id] } },
      expectEffect: async () => expect(await countSiteRows('watchlist_matches', site)).toBe(1),
    };
  },

  async apply_retention({ site, guard }) {
    const checkOutAt = addMinutesToNow(-40 * MINUTES_PER_DAY);
    const { id, visitorId } = await createWalkIn(guard, { checkInAt: checkOutAt });
    await getSuccessBody(guard.post(`/visits/${id}/check-out`, { checkOutAt }));
    const admin = await createUser('admin', [site]);
    await getSuccessBody(admin.patch(`/sites/${site.id}/retention`, { visitorRetentionDays: 30 }));
    return {
      expectEffect: async () =>
        expect((await guard.get(`/visitors/${visitorId}`)).body.fullName).toBe('Erased visitor'),
    };
  },

  async prune_change_log({ guard, site }) {
    await createWalkIn(guard);
    await db.query(`UPDATE site_changes SET created_at = now() - interval '3 days'`);
    return { expectEffect: async () => expect(await countSiteRows('site_changes', site)).toBe(1) };
  },
};

test.for(jobTypes)(
  'a snapshot plus the changes of the job $name equals a new snapshot',
  async ({ name, runJob }, { site, guard, supervisor, receiver }) => {
    expect(Object.keys(CASES_BY_JOB_NAME)).toContain(name);
    const { job, expectEffect } = await CASES_BY_JOB_NAME[name]({
      site,
      guard,
      supervisor,
      receiver,
    });

    await expectFeedToFollow(site, () => runJob(dependencies, job));

    await expectEffect();
  }
);
