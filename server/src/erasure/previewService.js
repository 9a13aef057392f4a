import { MAX_SELECTED_RECORD_COUNT } from '@gatebook/domain/erasure';
import { isWhollyDifferentName } from '@gatebook/domain/personNames';
import { buildPhoneKey } from '@gatebook/domain/phoneNumbers';

import { isSamePhoneNumber } from '../phoneNumbers.js';
import { listMentions, loadVisitorSubject } from './mentions.js';
import { selectOpenRecordCounts, selectVisitorsByContact } from './previewQueries.js';
import { loadVisitorHistories } from './visitorHistory.js';
import { listMatchingEntries } from './watchlistEntries.js';

/** The other visitors with a phone number or email of `history`. Those with its name are first. */
async function listOtherVisitors(db, user, { visitor, identities }) {
  const phones = [...new Set(identities.map(({ phone }) => phone))].filter(Boolean);
  const emails = identities.map(({ email }) => email?.toLowerCase()).filter(Boolean);
  // The empty key selects the numbers whose key SQL cannot derive.
  const phoneKeys = phones.flatMap((phone) => [buildPhoneKey(phone), '']);
  const rows = await selectVisitorsByContact(db, { siteIds: user.siteIds, phoneKeys, emails });

  const hasSameContact = ({ contact }) =>
    emails.includes(contact.email?.toLowerCase()) ||
    (contact.phone && phones.some((phone) => isSamePhoneNumber(phone, contact.phone)));
  const hasOtherName = ({ fullName }) => isWhollyDifferentName(fullName, visitor.fullName);
  const matchingRows = rows.filter((row) => row.id !== visitor.id && hasSameContact(row));
  return [...new Map(matchingRows.map((row) => [row.id, row])).values()]
    .sort((first, second) => hasOtherName(first) - hasOtherName(second))
    .slice(0, MAX_SELECTED_RECORD_COUNT);
}

async function summarizeVisitors(db, visitors) {
  const visitorIds = visitors.map(({ id }) => id);
  const counts = await selectOpenRecordCounts(db, visitorIds);
  return visitors.map(({ id, siteId, fullName, phone, email, company }, index) => ({
    id,
    siteId,
    fullName,
    phone,
    email,
    company,
    ...counts[index],
  }));
}

/** The watchlist entries and mentions are also those of `otherVisitorIds`. */
export async function previewErasure(db, user, id, { otherVisitorIds = [] }) {
  const histories = await loadVisitorHistories(db, user, [id, ...otherVisitorIds]);
  const [visitor, ...otherVisitors] = await summarizeVisitors(db, [
    histories[0].visitor,
    ...(await listOtherVisitors(db, user, histories[0])),
  ]);
  return {
    visitor,
    otherVisitors,
    watchlistEntries: await listMatchingEntries(db, histories),
    mentions: await listMentions(db, user, await loadVisitorSubject(db, histories)),
    watchlistEntryCount: 0,
  };
}
