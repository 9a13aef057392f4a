import { listSiteItems } from '../../dev/localServer/apiSession.js';
import { WALK_IN_FIELDS } from '../../dev/sampleData/visitBuilders.js';

export async function registerWalkIn(app, fields) {
  await app.pressButton('Walk-in');
  await app.fillFields({ ...WALK_IN_FIELDS, ...fields });
  await app.pressButton('Check in');
}

export async function searchVisits(app, text) {
  await app.pressButton('Search');
  await app.page.getByRole('searchbox').fill(text);
}

export async function openActiveVisit(app, visitorName) {
  await app.openTab('Visits');
  await app.getCard(visitorName).click();
}

export async function confirmCheckOut(app) {
  await app.pressButton('Check out');
  await app.pressDialogButton('Check out');
}

export function listVisits(user) {
  return listSiteItems(user, '/visits');
}
