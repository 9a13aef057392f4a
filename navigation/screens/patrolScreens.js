export const patrolScreens = [];
