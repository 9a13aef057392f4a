export const incidentActionTypes = {};
