export const incidentErrors = {
  incident_closed: { status: 409, message: 'This incident is closed and can no longer be changed' },
};
