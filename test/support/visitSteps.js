import { fillFields, pressButton } from './renderApp';
import { WALK_IN_FIELDS } from '../../dev/sampleData/visitBuilders';

export async function fillWalkIn(fields) {
  await pressButton('Walk-in');
  await fillFields({ ...WALK_IN_FIELDS, ...fields });
}

export async function registerWalkIn(fields) {
  await fillWalkIn(fields);
  await pressButton('Check in');
}

export async function searchVisits(text) {
  await pressButton('Search');
  await fillFields({ 'Name, booking code or plate': text });
}
