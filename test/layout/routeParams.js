import { WATCHLISTED_NAME } from './support/layoutSite';
import { hasReplacedTexts } from '../../caching/dailyReportQueries';
import { listSiteItems } from '../../dev/localServer/apiSession';
import { fetchScheduledPatrols } from '../../dev/sampleData/patrolBuilders';

/** Returns `route.params` by screen name, for the screens that show or edit one sample record. */
export async function loadRouteParams({ site, user, rejectedAction }) {
  async function findRecord(path, filter, predicate = () => true) {
    const record = (await listSiteItems(user, path, filter)).find(predicate);
    if (!record) throw new Error(`No sample record at ${path} matches ${predicate}`);
    return record;
  }

  const booking = await findRecord('/visits', { q: WATCHLISTED_NAME });
  const visit = await findRecord('/visits', { status: 'on_site' }, ({ vehicle }) => vehicle);
  const incident = await findRecord('/incidents', {}, ({ photoPaths }) => photoPaths.length > 0);
  const order = await findRecord('/site-notes', { isPinned: true });
  const patrolSession = await findRecord('/patrol-sessions', {}, ({ endedAt }) => !endedAt);
  const timeEntry = await findRecord('/time-entries', {}, ({ outsideZone }) => outsideZone);
  const clockInEntry = await findRecord('/time-entries', {}, ({ kind }) => kind === 'in');
  const lateClockOut = await findRecord('/time-entries', {}, ({ leftAt }) => leftAt);
  const checkpoint = await findRecord('/checkpoints');
  const device = await findRecord('/devices', {}, ({ rejectedCount }) => rejectedCount > 0);
  const feeCollection = await findRecord('/fee-collections');
  const visitor = await findRecord('/visitors');
  const pass = await findRecord('/recurring-passes', {}, ({ groupName }) => groupName);
  const account = await findRecord('/users', {}, ({ id }) => id === user.id);
  const { guardId, date } = await findRecord('/daily-reports', {}, hasReplacedTexts);
  const scheduledPatrols = await fetchScheduledPatrols(user, site);
  const scheduledPatrol = scheduledPatrols.find(({ reasons }) => reasons.length > 0);
  const [video] = (await user.get('/videos')).items;

  return {
    AddPatrolScan: { session: patrolSession, checkpoint },
    AlertDetail: {
      alertId: (await findRecord('/alerts', { status: 'resolved' }, ({ lat }) => lat)).id,
    },
    AuditEntry: { entry: await findRecord('/audit-entries') },
    OrganisationName: { organisation: await user.get('/organisation') },
    CheckIn: { visit: booking },
    CheckpointDetail: { checkpointId: checkpoint.id },
    CheckpointForm: { checkpoint },
    Clock: { kind: 'out' },
    CloseIncident: { incident },
    CloseShift: { entry: clockInEntry },
    ColleagueSiteLog: { colleague: await findRecord('/users', {}, ({ id }) => id !== user.id) },
    CorrectTimeEntry: { entry: timeEntry },
    CorrectVisit: { visit: await findRecord('/visits', { status: 'completed' }) },
    DailyReportDetail: { siteId: site.id, guardId, date },
    DeviceDetail: { deviceId: device.id },
    DeviceName: { device },
    EditIncident: { incident },
    EditPassGroup: { passes: [pass] },
    EditRecurringPass: { pass },
    EditSiteNote: { note: order },
    EditVideo: { video },
    EditVisit: { visit },
    EraseVisitor: { visitorId: visit.visitorId },
    ExportVisitor: { visitorId: visit.visitorId },
    GroupChecklist: { groupName: pass.groupName },
    FeeCollectionDetail: { feeCollectionId: feeCollection.id },
    FeeCollections: { ...feeCollection, range: { label: 'All dates' } },
    HostForm: { host: await findRecord('/hosts') },
    IncidentComment: { incident },
    IncidentDetail: { incidentId: incident.id },
    MissedPatrolReason: { scheduledPatrol, missedPatrolReason: scheduledPatrol.reasons[0] },
    OrderAcknowledgements: { order },
    OverrideReason: { actionId: rejectedAction.id },
    ParkingRule: { rule: await findRecord('/parking-rules') },
    PassGroup: { groupName: pass.groupName },
    PatrolRouteForm: { patrolRoute: await findRecord('/routes') },
    PatrolScanner: { patrolSessionId: patrolSession.id },
    PatrolScheduleForm: { schedule: await findRecord('/patrol-schedules') },
    PatrolSessionDetail: { patrolSessionId: patrolSession.id },
    RecurringPassDetail: { passId: pass.id },
    ResetPassword: { account },
    MergeRollCalls: { evacuationId: (await findRecord('/evacuations')).id },
    MergeVisitors: { visitor },
    RollCallDetail: { rollCallId: (await findRecord('/roll-calls')).id },
    ScheduledPatrolDetail: { scheduledPatrol },
    SiteForm: { site },
    StaffDetail: { userId: account.id },
    StaffForm: { account },
    StaffingRule: { rule: await findRecord('/staffing-rules') },
    TimeEntryDetail: { timeEntryId: lateClockOut.id },
    VideoPlayer: { video },
    VisitDetail: { visitId: visit.id },
    VisitorDetail: { visitorId: visitor.id },
    VisitorForm: { visitor },
    WatchlistEntry: { entry: await findRecord('/watchlist-entries') },
    WatchlistMatchDetail: { matchId: (await findRecord('/watchlist-matches')).id },
  };
}
