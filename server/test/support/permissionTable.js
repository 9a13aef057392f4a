/** `guard` owns the record, if it has an owner. `otherGuard` is a member of the same site. */
export const SENDERS = [
  'anonymous',
  'guard',
  'otherGuard',
  'supervisor',
  'admin',
  'otherSiteAdmin',
];

/** The expected HTTP status of each valid request for each of `SENDERS`, in that order. */
// prettier-ignore
export const PERMISSION_TABLE = {
  // Session
  getHealth:                      [200, 200, 200, 200, 200, 200],
  signIn:                         [200, 200, 200, 200, 200, 200],
  signOut:                        [401, 204, 204, 204, 204, 204],
  getCurrentUser:                 [401, 200, 200, 200, 200, 200],
  changePassword:                 [401, 204, 204, 204, 204, 204],

  // User
  listUsers:                      [401, 403, 403, 403, 200, 403],
  'listUsers (no siteId)':        [401, 403, 403, 403, 200, 200],
  createUser:                     [401, 403, 403, 403, 201, 403],
  getUser:                        [401, 403, 403, 403, 200, 404],
  updateUser:                     [401, 403, 403, 403, 200, 404],
  deleteUser:                     [401, 403, 403, 403, 204, 404],

  // Device
  listDevices:                    [401, 403, 403, 200, 200, 403],
  'listDevices (no siteId)':      [401, 403, 403, 200, 200, 200],
  getDevice:                      [401, 403, 403, 200, 200, 404],
  updateDevice:                   [401, 403, 403, 200, 200, 404],
  sendDeviceReport:               [401, 204, 204, 204, 204, 403],
  signOutDevice:                  [401, 403, 403, 200, 200, 404],

  // Site
  listSites:                      [401, 200, 200, 200, 200, 200],
  createSite:                     [401, 403, 403, 403, 201, 201],
  getSite:                        [401, 200, 200, 200, 200, 404],
  updateSite:                     [401, 403, 403, 403, 200, 404],
  'updateSite (geofence, link)':  [401, 403, 403, 200, 200, 404],
  'updateSite (emergencies)':     [401, 403, 403, 200, 200, 404],
  deleteSite:                     [401, 403, 403, 403, 204, 404],
  getAccessControlSecret:         [401, 403, 403, 200, 200, 404],
  replaceAccessControlSecret:     [401, 403, 403, 200, 200, 404],
  sendAccessControlTestEvent:     [401, 403, 403, 200, 200, 404],

  // Visitor
  listVisitors:                   [401, 200, 200, 200, 200, 403],
  'listVisitors (search)':        [401, 200, 200, 200, 200, 403],
  createVisitor:                  [401, 201, 201, 201, 201, 403],
  getVisitor:                     [401, 200, 200, 200, 200, 404],
  updateVisitor:                  [401, 200, 200, 200, 200, 404],
  deleteVisitor:                  [401, 204, 204, 204, 204, 404],
  previewVisitorErasure:          [401, 403, 403, 403, 200, 404],
  eraseVisitor:                   [401, 403, 403, 403, 200, 404],

  // Multi-day pass
  listRecurringPasses:            [401, 200, 200, 200, 200, 403],
  createRecurringPass:            [401, 201, 201, 201, 201, 403],
  getRecurringPass:               [401, 200, 200, 200, 200, 404],
  updateRecurringPass:            [401, 200, 200, 200, 200, 404],
  revokeRecurringPass:            [401, 200, 200, 200, 200, 404],
  deleteRecurringPass:            [401, 204, 204, 204, 204, 404],
  'createVisit (pass entry)':     [401, 201, 201, 201, 201, 403],

  // Visit
  listVisits:                     [401, 200, 200, 200, 200, 403],
  'listVisits (search)':          [401, 200, 200, 200, 200, 403],
  getVisitSuggestions:            [401, 200, 200, 200, 200, 403],
  pullChanges:                    [401, 200, 200, 200, 200, 403],
  createVisit:                    [401, 201, 201, 201, 201, 403],
  'createVisit (booking)':        [401, 201, 201, 201, 201, 403],
  importBookings:                 [401, 200, 200, 200, 200, 403],
  getVisit:                       [401, 200, 200, 200, 200, 404],
  updateVisit:                    [401, 200, 200, 200, 200, 404],
  'updateVisit (completed)':      [401, 403, 403, 200, 200, 404],
  deleteVisit:                    [401, 204, 204, 204, 204, 404],
  'deleteVisit (completed)':      [401, 403, 403, 204, 204, 404],
  checkInVisit:                   [401, 200, 200, 200, 200, 404],
  recordDelayedCheckIn:           [401, 200, 200, 200, 200, 403],
  checkOutVisit:                  [401, 200, 200, 200, 200, 404],
  correctVisit:                   [401, 403, 403, 200, 200, 404],
  cancelVisit:                    [401, 200, 200, 200, 200, 404],

  // Host
  listHosts:                      [401, 200, 200, 200, 200, 403],
  createHost:                     [401, 403, 403, 201, 201, 403],
  getHost:                        [401, 200, 200, 200, 200, 404],
  updateHost:                     [401, 403, 403, 200, 200, 404],
  deleteHost:                     [401, 403, 403, 204, 204, 404],
  recordHostContactAttempt:       [401, 200, 200, 200, 200, 404],

  // Parking rule, checkpoint and route
  listParkingRules:               [401, 200, 200, 200, 200, 403],
  createParkingRule:              [401, 403, 403, 201, 201, 403],
  getParkingRule:                 [401, 200, 200, 200, 200, 404],
  updateParkingRule:              [401, 403, 403, 200, 200, 404],
  deleteParkingRule:              [401, 403, 403, 204, 204, 404],
  listCheckpoints:                [401, 200, 200, 200, 200, 403],
  createCheckpoint:               [401, 403, 403, 201, 201, 403],
  getCheckpoint:                  [401, 200, 200, 200, 200, 404],
  updateCheckpoint:               [401, 403, 403, 200, 200, 404],
  regenerateQrValue:              [401, 403, 403, 200, 200, 404],
  deleteCheckpoint:               [401, 403, 403, 204, 204, 404],
  listPatrolRoutes:               [401, 200, 200, 200, 200, 403],
  createPatrolRoute:              [401, 403, 403, 201, 201, 403],
  getPatrolRoute:                 [401, 200, 200, 200, 200, 404],
  updatePatrolRoute:              [401, 403, 403, 200, 200, 404],
  deletePatrolRoute:              [401, 403, 403, 204, 204, 404],

  // Watchlist
  listWatchlistEntries:           [401, 200, 200, 200, 200, 403],
  createWatchlistEntry:           [401, 403, 403, 201, 201, 403],
  getWatchlistEntry:              [401, 200, 200, 200, 200, 404],
  updateWatchlistEntry:           [401, 403, 403, 200, 200, 404],
  deleteWatchlistEntry:           [401, 403, 403, 204, 204, 404],
  listWatchlistMatches:           [401, 403, 403, 200, 200, 403],
  createWatchlistRefusal:         [401, 201, 201, 201, 201, 403],
  getWatchlistMatch:              [401, 200, 200, 200, 200, 404],

  // Patrol session
  listPatrolSessions:             [401, 200, 200, 200, 200, 403],
  startPatrol:                    [401, 201, 201, 201, 201, 404],
  getPatrolSession:               [401, 200, 404, 200, 200, 404],
  scanCheckpoint:                 [401, 200, 404, 403, 403, 404],
  endPatrol:                      [401, 200, 404, 200, 200, 404],
  addPatrolScan:                  [401, 403, 403, 200, 200, 404],
  removePatrolScan:               [401, 403, 403, 200, 200, 404],
  deletePatrolSession:            [401, 403, 403, 204, 204, 404],

  // Time entry and selfie
  listTimeEntries:                [401, 200, 200, 200, 200, 403],
  'listTimeEntries (by guard)':   [401, 200, 403, 200, 200, 403],
  listLatestTimeEntries:          [401, 200, 200, 200, 200, 200],
  createTimeEntry:                [401, 201, 201, 201, 201, 403],
  getTimeEntry:                   [401, 200, 403, 200, 200, 404],
  correctTimeEntry:               [401, 403, 403, 200, 200, 404],
  deleteTimeEntry:                [401, 403, 403, 204, 204, 404],
  listShifts:                     [401, 200, 200, 200, 200, 403],
  'listShifts (by guard)':        [401, 200, 403, 200, 200, 403],
  listShiftTotals:                [401, 403, 403, 200, 200, 403],
  getEntryShift:                  [401, 200, 403, 200, 200, 404],
  closeShift:                     [401, 403, 403, 200, 200, 404],
  'uploadMedia (selfie)':         [401, 201, 403, 403, 403, 404],
  'getMedia (selfie)':            [401, 200, 403, 200, 200, 404],
  'getMediaThumbnail (selfie)':   [401, 200, 403, 200, 200, 404],

  // Alert
  listAlerts:                     [401, 200, 200, 200, 200, 403],
  'listAlerts (no siteId)':       [401, 200, 200, 200, 200, 200],
  raiseSos:                       [401, 201, 201, 201, 201, 403],
  getAlert:                       [401, 200, 200, 200, 200, 404],
  'getAlert (incident)':          [401, 404, 404, 200, 200, 404],
  addSosLocation:                 [401, 200, 403, 403, 403, 404],
  reportSafe:                     [401, 200, 403, 403, 403, 404],
  acknowledgeAlert:               [401, 200, 200, 200, 200, 404],
  resolveAlert:                   [401, 403, 403, 200, 200, 404],

  // Incident and its photos
  listIncidents:                  [401, 200, 200, 200, 200, 403],
  createIncident:                 [401, 201, 201, 201, 201, 403],
  getIncident:                    [401, 200, 200, 200, 200, 404],
  updateIncident:                 [401, 200, 403, 200, 200, 404],
  'updateIncident (close)':       [401, 403, 403, 200, 200, 404],
  deleteIncident:                 [401, 204, 403, 204, 204, 404],
  'deleteIncident (closed)':      [401, 403, 403, 204, 204, 404],
  uploadMedia:                    [401, 201, 403, 201, 201, 404],
  getMedia:                       [401, 200, 200, 200, 200, 404],
  getMediaThumbnail:              [401, 200, 200, 200, 200, 404],
  deleteMedia:                    [401, 204, 403, 204, 204, 404],

  // Roll call
  listRoster:                     [401, 200, 200, 200, 200, 403],
  listRollCalls:                  [401, 200, 200, 200, 200, 403],
  createRollCall:                 [401, 201, 201, 201, 201, 403],
  getRollCall:                    [401, 200, 200, 200, 200, 404],
  addRollCallPeople:              [401, 204, 403, 403, 403, 404],
  finishRollCall:                 [401, 200, 403, 403, 403, 404],
  separateRollCall:               [401, 403, 403, 200, 200, 404],
  listEvacuations:                [401, 200, 200, 200, 200, 403],
  getEvacuation:                  [401, 200, 200, 200, 200, 404],
  mergeEvacuations:               [401, 403, 403, 200, 200, 404],
  deleteRollCall:                 [401, 403, 403, 204, 204, 404],

  // Daily report and export: a supervisor or admin of any site reads them
  listSiteDirectory:              [401, 403, 403, 200, 200, 200],
  listDailyReports:               [401, 200, 200, 200, 200, 200],
  'listDailyReports (no siteId)': [401, 200, 200, 200, 200, 200],
  'listDailyReports (by guard)':  [401, 200, 403, 200, 200, 200],
  submitDailyReport:              [401, 201, 201, 201, 201, 403],
  getDailyReport:                 [401, 200, 404, 200, 200, 200],
  dismissReplacedText:            [401, 200, 404, 403, 403, 403],
  deleteDailyReport:              [401, 204, 404, 204, 204, 403],
  getDailyActivity:               [401, 200, 403, 200, 200, 200],
  getReport:                      [401, 403, 403, 200, 200, 200],

  // Review list and audit log
  listReviewItems:                [401, 403, 403, 200, 200, 403],
  'listReviewItems (no siteId)':  [401, 403, 403, 200, 200, 200],
  markReviewed:                   [401, 403, 403, 204, 204, 404],
  listAuditEntries:               [401, 403, 403, 200, 200, 403],

  // Tutorial video
  listVideos:                     [401, 200, 200, 200, 200, 200],
  createVideo:                    [401, 403, 403, 403, 201, 201],
  reorderVideos:                  [401, 403, 403, 403, 204, 204],
  getVideo:                       [401, 200, 200, 200, 200, 200],
  updateVideo:                    [401, 403, 403, 403, 200, 200],
  deleteVideo:                    [401, 403, 403, 403, 204, 204],
  getTutorialFile:                [200, 200, 200, 200, 200, 200],
};
