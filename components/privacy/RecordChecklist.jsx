import { useState } from 'react';

import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import CheckboxRow from '../common/CheckboxRow';
import Panel from '../common/Panel';
import SectionTitle from '../common/SectionTitle';

const PAGE_SIZE = 25;

/**
 * A section of records to select. Renders nothing without `records`.
 *
 * @param {(record: object) => {label: string, hint: string}} props.describeRecord
 * @param {string[]} props.selectedIds
 * @param {(ids: string[]) => void} props.onChange
 * @param {boolean} [props.canSelectAll]
 */
export default function RecordChecklist({
  title,
  hint,
  records,
  describeRecord,
  selectedIds,
  onChange,
  canSelectAll = false,
}) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (records.length === 0) return null;
  const selectAllAction =
    selectedIds.length === records.length
      ? { label: 'Untick all', onPress: () => onChange([]) }
      : {
          label: `Tick all ${records.length}`,
          onPress: () => onChange(records.map(({ id }) => id)),
        };

  function toggleRecord(recordId, isChecked) {
    onChange(isChecked ? [...selectedIds, recordId] : selectedIds.filter((id) => id !== recordId));
  }

  return (
    <>
      <SectionTitle
        title={title}
        action={canSelectAll && records.length > 1 ? selectAllAction : undefined}
      />
      <AppText variant="secondary">{hint}</AppText>
      <Panel>
        {records.slice(0, visibleCount).map((record) => (
          <CheckboxRow
            key={record.id}
            {...describeRecord(record)}
            isChecked={selectedIds.includes(record.id)}
            onChange={(isChecked) => toggleRecord(record.id, isChecked)}
          />
        ))}
      </Panel>
      {records.length > visibleCount && (
        <ActionButton
          label={`Show more (${records.length - visibleCount} left)`}
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
