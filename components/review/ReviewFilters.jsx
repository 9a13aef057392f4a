import { ALL_SITES_LABEL } from '@gatebook/domain/reports';
import { sumItemCounts } from '@gatebook/domain/review';

import { getCauseBadge } from './reviewLabels';
import { matchesReviewFilter } from '../../caching/reviewQueries';
import { useSession } from '../../hooks/useSession';
import { getRecordTypeLabel } from '../audit/auditLabels';
import ChoiceField from '../common/ChoiceField';
import FieldRow from '../common/FieldRow';

const ANY_VALUE = 'any';

/**
 * @param {import('../../caching/reviewQueries').ReviewFilter} props.filter
 * @param {import('../../api/schema').ReviewCount[]} props.counts Those of `filter.siteId`.
 */
export default function ReviewFilters({ filter, counts, onChange }) {
  const { sites } = useSession();
  const { recordType, cause } = filter;

  /** Labels each of `values` that has items, and the selected one, with its item count. */
  function buildCountedOptions(field, values, getLabel) {
    const countItems = (value) =>
      sumItemCounts(
        counts.filter((count) => matchesReviewFilter(count, { recordType, cause, [field]: value }))
      );
    return [...new Set([...values, filter[field]])]
      .filter((value) => value && (value === filter[field] || countItems(value) > 0))
      .map((value) => [value, `${getLabel(value)} (${countItems(value)})`]);
  }

  const siteField = {
    field: 'siteId',
    label: 'Site',
    anyLabel: ALL_SITES_LABEL,
    options: sites.map(({ id, name }) => [id, name]),
  };
  const recordTypeField = {
    field: 'recordType',
    label: 'Record type',
    anyLabel: 'All records',
    options: buildCountedOptions(
      'recordType',
      counts.map((count) => count.recordType),
      getRecordTypeLabel
    ),
  };
  const causeField = {
    field: 'cause',
    label: 'Reason',
    anyLabel: 'All reasons',
    options: buildCountedOptions(
      'cause',
      counts.flatMap((count) => count.causes),
      (value) => getCauseBadge(value).label
    ),
  };
  const fields = [...(sites.length > 1 ? [siteField] : []), recordTypeField, causeField];

  return (
    <FieldRow>
      {fields.map(({ field, label, anyLabel, options }) => (
        <ChoiceField
          key={field}
          label={label}
          options={Object.fromEntries([[ANY_VALUE, anyLabel], ...options])}
          value={filter[field] ?? ANY_VALUE}
          onChange={(value) =>
            onChange({ ...filter, [field]: value === ANY_VALUE ? undefined : value })
          }
        />
      ))}
    </FieldRow>
  );
}
