import { useMemo } from 'react';

import DateOrderChips from './DateOrderChips';
import ImportRowCard from './ImportRowCard';
import { useSiteTime } from '../../hooks/useSiteTime';
import { compareAscending } from '../../utils/comparators';
import { combineDateAndTime } from '../../utils/dates';
import { formatCount, joinParts } from '../../utils/text';
import Notice from '../common/Notice';
import RecordHeading from '../common/RecordHeading';
import RecordList from '../common/RecordList';

const STATUS_ORDER = ['invalid', 'new', 'duplicate'];
const compareRows = compareAscending((row) => STATUS_ORDER.indexOf(row.status));

/**
 * Lists the rows of `result`, from a dry run or a saved import, with the invalid rows first.
 *
 * @param {import('../../api/schema').BookingImportResult} props.result
 * @param {(dateOrder: string) => void} props.onChangeDateOrder
 */
export default function ImportResult({ fileName, result, isSaved, onChangeDateOrder }) {
  const { newCount, duplicateCount, invalidCount, dateOrder, ignoredColumns, rows } = result;
  const { today, timezone } = useSiteTime();
  const items = useMemo(
    () => rows.map((row) => ({ ...row, id: row.line })).sort(compareRows),
    [rows]
  );
  const todayStartAt = combineDateAndTime(today, '00:00', timezone);
  const pastCount = rows.filter(
    (row) => row.status === 'new' && row.booking.scheduledAt < todayStartAt
  ).length;

  const header = (
    <>
      <RecordHeading
        title={fileName}
        subtitle={joinParts(
          `${newCount} new`,
          duplicateCount > 0 && formatCount(duplicateCount, 'duplicate'),
          invalidCount > 0 && formatCount(invalidCount, 'problem')
        )}
      />
      {isSaved && <Notice tone="green" text={`${formatCount(newCount, 'booking')} imported`} />}
      {invalidCount > 0 && (
        <Notice text="Rows with a problem are left out. Correct them and import the file again: nothing is booked twice." />
      )}
      {pastCount > 0 && (
        <Notice text={`${formatCount(pastCount, 'booking is', 'bookings are')} for a past date`} />
      )}
      {ignoredColumns.length > 0 && (
        <Notice tone="grey" text={`Columns left out: ${ignoredColumns.join(', ')}`} />
      )}
      {dateOrder && !isSaved && <DateOrderChips value={dateOrder} onChange={onChangeDateOrder} />}
    </>
  );

  return (
    <RecordList
      result={{ items }}
      header={header}
      renderRecord={(row) => <ImportRowCard row={row} isSaved={isSaved} />}
    />
  );
}
