import { useState } from 'react';

import { useSiteTime } from '../../hooks/useSiteTime';
import ActionButton from '../common/ActionButton';
import BottomSheet from '../common/BottomSheet';
import MonthCalendar from '../common/MonthCalendar';

/**
 * @param {string} props.lastDate Only a later date can be submitted.
 * @param {(date: string) => void} props.onSubmit
 */
export default function ExtendPassSheet({ lastDate, onSubmit, onClose }) {
  const { formatDate } = useSiteTime();
  const [date, setDate] = useState(lastDate);
  const isLater = date > lastDate;
  return (
    <BottomSheet
      title="New last day"
      onClose={onClose}
      footer={
        <ActionButton
          label={
            isLater ? `Extend to ${formatDate(date)}` : `Choose a day after ${formatDate(lastDate)}`
          }
          disabled={!isLater}
          onPress={() => onSubmit(date)}
        />
      }>
      <MonthCalendar from={lastDate} to={isLater ? date : lastDate} onSelectDate={setDate} />
    </BottomSheet>
  );
}
