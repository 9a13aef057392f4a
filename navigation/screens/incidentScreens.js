export const incidentScreens = [];
