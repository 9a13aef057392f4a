import MentionChecklists from './MentionChecklists';
import RecordChecklist from './RecordChecklist';
import { getEntryName } from './privacyText';
import { groupPreviewRecords } from './useRecordSelection';
import { useRecordSites } from './useRecordSites';
import { joinParts } from '../../utils/text';
import Notice from '../common/Notice';
import QueryPlaceholder from '../common/QueryPlaceholder';
import { describeMatchedFields } from '../watchlist/watchlistLabels';

const ENTRY_STATUS_LABELS = {
  edited: 'Only before an edit, so the entry itself stays',
  deleted: 'Deleted, but still in the audit log',
};

function describeEntry(entry) {
  return {
    label: getEntryName(entry),
    hint: joinParts(describeMatchedFields(entry), ENTRY_STATUS_LABELS[entry.status], entry.reason),
  };
}

/**
 * The records that can be about the visitor of `preview`, for an admin to select.
 *
 * @param {import('../../api/schema').ErasurePreview} props.preview
 * @param {object} props.recordSelection The result of useErasurePreview.
 * @param {{entries: string, mentions: string}} props.hints What selecting each kind does.
 */
export default function RelatedRecords({ preview, recordSelection, hints }) {
  const { getSiteName } = useRecordSites();
  const { result } = recordSelection;
  const getChecklistProps = (field) => recordSelection.getChecklistProps(preview, field);

  function describeOtherVisitor(visitor) {
    const { fullName, company, phone, email } = visitor;
    return {
      label: joinParts(fullName, getSiteName(visitor)),
      hint: joinParts(company, phone, email),
    };
  }

  if (result.error) return <QueryPlaceholder result={result} />;
  if (Object.values(groupPreviewRecords(preview)).flat().length === 0) {
    const text = 'No other visitor record, watchlist entry, incident or note was found for them.';
    return <Notice tone="grey" text={text} />;
  }
  return (
    <>
      <RecordChecklist
        title="Other visitor records"
        hint="These have the same phone or email. Tick those of the same person."
        describeRecord={describeOtherVisitor}
        {...getChecklistProps('otherVisitorIds')}
      />
      <RecordChecklist
        title="Watchlist entries"
        hint={hints.entries}
        describeRecord={describeEntry}
        {...getChecklistProps('watchlistEntryIds')}
      />
      <MentionChecklists getChecklistProps={getChecklistProps} hint={hints.mentions} />
    </>
  );
}
