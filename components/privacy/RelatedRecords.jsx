import RecordChecklist from './RecordChecklist';
import { getEntryName, getMentionLabel } from './privacyText';
import { groupPreviewRecords } from './useRecordSelection';
import { useSession } from '../../hooks/useSession';
import { formatFullTimestamp } from '../../utils/dates';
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
 * @param {object} props.recordSelection The result of useRecordSelection.
 * @param {{entries: string, mentions: string}} props.hints What selecting each kind does.
 */
export default function RelatedRecords({ preview, recordSelection, hints }) {
  const { site, sites } = useSession();
  const { result, getSelection, selectIds } = recordSelection;
  const recordsByField = groupPreviewRecords(preview);
  const selection = getSelection(preview);

  const findSite = ({ siteId }) => sites.find(({ id }) => id === siteId) ?? site;
  const getSiteName = (record) => sites.length > 1 && findSite(record).name;
  const bindSelection = (field) => ({
    records: recordsByField[field],
    selectedIds: selection[field],
    onChange: (ids) => selectIds(field, ids),
  });

  function describeOtherVisitor(visitor) {
    const { fullName, company, phone, email } = visitor;
    return {
      label: joinParts(fullName, getSiteName(visitor)),
      hint: joinParts(company, phone, email),
    };
  }

  function describeMention(mention) {
    const time = formatFullTimestamp(mention.writtenAt, findSite(mention).timezone);
    return {
      label: joinParts(getMentionLabel(mention), time, getSiteName(mention)),
      hint: mention.excerpts.map((excerpt) => `“${excerpt}”`).join('\n'),
    };
  }

  if (result.error) return <QueryPlaceholder result={result} />;
  if (Object.values(recordsByField).flat().length === 0) {
    const text = 'No other visitor record, watchlist entry, incident or note was found for them.';
    return <Notice tone="grey" text={text} />;
  }
  return (
    <>
      <RecordChecklist
        title="Other visitor records"
        hint="These have the same phone or email. Tick those of the same person."
        describeRecord={describeOtherVisitor}
        {...bindSelection('otherVisitorIds')}
      />
      <RecordChecklist
        title="Watchlist entries"
        hint={hints.entries}
        describeRecord={describeEntry}
        {...bindSelection('watchlistEntryIds')}
      />
      <RecordChecklist
        title="Mentions"
        hint={hints.mentions}
        describeRecord={describeMention}
        canSelectAll
        {...bindSelection('mentionIds')}
      />
      <RecordChecklist
        title="Possible mentions"
        hint={`Part of a name, or a plate, can mean someone else. ${hints.mentions}`}
        describeRecord={describeMention}
        canSelectAll
        {...bindSelection('possibleMentionIds')}
      />
    </>
  );
}
