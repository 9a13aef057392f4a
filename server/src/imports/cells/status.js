import { MAX_LINE_LENGTH } from '@gatebook/domain/limits';
import { normalizeSearchText } from '@gatebook/domain/search';

const CURRENT_STATUS_PATTERN =
  /^(accepted|active|approved|attending|booked|confirmed|current|enabled|expected|going|invited|issued|new|ok|open|planned|(pre)?registered|scheduled|upcoming|valid|yes|aktiv|bestatigt|erwartet|zugesagt|actif|confirmee?|prevue?|activ[oa]|confirmad[oa])$/;
const UNCONFIRMED_STATUS_PATTERN = /^(pending|tentative|provisional|unconfirmed)$/;
const ENDED_STATUS_PATTERN =
  /cancel|^(declined|deleted|disabled|expired|inactive|left|lifted|noshow|notattending|postponed|rejected|removed|revoked|suspended|terminated|void|withdrawn)$/;
const TRUE_PATTERN = /^(true|yes|y|1|x|active|enabled|wahr|ja|ein|vrai|oui|verdadero|s[ií])$/i;
const FALSE_PATTERN = /^(false|no|n|0|falsch|nein|aus|faux|non|falso)$/i;
// The word as a whole cell, a prefix or a suffix: "Canceled: Audit", "Dorian Vasko (cancelled)".
const CANCELLATION_NOTE_PATTERN =
  /(^|[([*]|\p{Pd} )(cancell?ed( event)?|abgesagt|storniert|annulée?|cancelad[oa])(\.?$| ?[:!*)\]\p{Pd}]| (by|on) )/iu;
// An HR system writes 0000-00-00 or 31.12.9999 for no date.
const NO_DATE_PATTERN = /^[0\W]*$|9999/;
const ENDED_MESSAGE = 'This row is left out';

export function isFlagSet(reader, field) {
  const text = reader.getOptionalText(field);
  return Boolean(text) && !FALSE_PATTERN.test(text);
}

function checkStatusText(reader, currentStatuses) {
  const text = reader.getOptionalText('status');
  const status = normalizeSearchText(text);
  if (!text || CURRENT_STATUS_PATTERN.test(status) || currentStatuses.includes(status)) return;
  if (UNCONFIRMED_STATUS_PATTERN.test(status)) {
    reader.addWarning(`The file gives its status as "${text}"`);
  } else if (ENDED_STATUS_PATTERN.test(status)) {
    reader.rejectValue('status', ENDED_MESSAGE);
  } else {
    reader.rejectValue(
      'status',
      `${ENDED_MESSAGE}. To import it, clear the status or skip that column.`
    );
  }
}

/**
 * Rejects a row that the file marks as no longer current. An unknown status may mean that too.
 *
 * @param {string[]} currentStatuses Further lowercase statuses that mean current for this kind.
 */
export function checkStatus(reader, currentStatuses = []) {
  checkStatusText(reader, currentStatuses);
  for (const field of ['isCancelled', 'isBlocked']) {
    if (isFlagSet(reader, field)) reader.rejectValue(field, ENDED_MESSAGE);
  }
  const isActive = reader.getOptionalText('isActive');
  if (isActive && !TRUE_PATTERN.test(isActive)) reader.rejectValue('isActive', ENDED_MESSAGE);
  if (!NO_DATE_PATTERN.test(reader.getOptionalText('leavingDate'))) {
    reader.rejectValue('leavingDate', `${ENDED_MESSAGE}. To import it, clear the date.`);
  }
}

/** Rejects a row that is marked as cancelled in any of its `cells`, also in an unused column. */
export function checkCancellationNotes(reader, cells) {
  const isNote = (cell) => cell.length <= MAX_LINE_LENGTH && CANCELLATION_NOTE_PATTERN.test(cell);
  const note = cells.find(isNote);
  if (note) {
    reader.addError('status', `"${note}": ${ENDED_MESSAGE}. To import it, change that text.`);
  }
}
