import { DATE_PRESET_LABELS } from '@gatebook/domain/dateRanges';
import { useState } from 'react';

import ActionButton from './ActionButton';
import BottomSheet from './BottomSheet';
import ChoiceChips from './ChoiceChips';
import MonthCalendar from './MonthCalendar';
import { useSiteTime } from '../../hooks/useSiteTime';
import { resolveDateRange } from '../../utils/dateRanges';

/**
 * @param {{from: string, to: string, preset?: string}} props.range
 * @param {(selection: object) => void} props.onSelect
 * @param {() => void} props.onClose
 */
export default function DateRangeSheet({ range, onSelect, onClose }) {
  const { today } = useSiteTime();
  const [tappedDates, setTappedDates] = useState([]);
  const { from, to } =
    tappedDates.length > 0 ? { from: tappedDates[0], to: tappedDates.at(-1) } : range;

  // The first call starts a range at `date`, and the second completes it.
  function selectDate(date) {
    setTappedDates(tappedDates.length === 1 ? [...tappedDates, date].sort() : [date]);
  }

  return (
    <BottomSheet
      title="Date range"
      onClose={onClose}
      footer={
        <ActionButton
          label={`Use ${resolveDateRange({ from, to }, today).label}`}
          onPress={() => onSelect({ from, to })}
        />
      }>
      <ChoiceChips
        label="Presets"
        options={DATE_PRESET_LABELS}
        value={tappedDates.length === 0 ? range.preset : undefined}
        onChange={(preset) => onSelect({ preset })}
      />
      <MonthCalendar from={from} to={to} onSelectDate={selectDate} />
    </BottomSheet>
  );
}
