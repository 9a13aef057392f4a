import { normalizeSearchText } from '@gatebook/domain/search';

const CURRENT_STATUS_PATTERN =
  /^(accepted|active|approved|booked|confirmed|current|employed|enabled|expected|invited|issued|new|ok|open|planned|(pre)?registered|scheduled|upcoming|valid|yes)$/;
const UNCONFIRMED_STATUS_PATTERN = /^(pending|tentative|provisional|unconfirmed)$/;
const ENDED_STATUS_PATTERN =
  /cancel|^(declined|deleted|disabled|expired|inactive|left|lifted|noshow|postponed|rejected|removed|revoked|void|withdrawn)$/;
const TRUE_PATTERN = /^(true|yes|y|1|x|active|enabled)$/i;
const FALSE_PATTERN = /^(false|no|n|0)$/i;
const ENDED_MESSAGE = 'This row is left out';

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
  const [isCancelled, isActive] = ['isCancelled', 'isActive'].map((field) =>
    reader.getOptionalText(field)
  );
  if (isCancelled && !FALSE_PATTERN.test(isCancelled))
    reader.rejectValue('isCancelled', ENDED_MESSAGE);
  if (isActive && !TRUE_PATTERN.test(isActive)) reader.rejectValue('isActive', ENDED_MESSAGE);
}
