export const incidentErrors = {};
