import AppText from '../common/AppText';
import CheckboxRow from '../common/CheckboxRow';
import Panel from '../common/Panel';
import SectionTitle from '../common/SectionTitle';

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
  if (records.length === 0) return null;
  const selectAllAction =
    selectedIds.length === records.length
      ? { label: 'Untick all', onPress: () => onChange([]) }
      : { label: 'Tick all', onPress: () => onChange(records.map(({ id }) => id)) };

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
        {records.map((record) => (
          <CheckboxRow
            key={record.id}
            {...describeRecord(record)}
            isChecked={selectedIds.includes(record.id)}
            onChange={(isChecked) => toggleRecord(record.id, isChecked)}
          />
        ))}
      </Panel>
    </>
  );
}
