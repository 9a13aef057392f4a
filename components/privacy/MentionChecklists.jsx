import RecordChecklist from './RecordChecklist';
import { useRecordSites } from './useRecordSites';
import { formatFullTimestamp } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { getRecordTypeLabel } from '../audit/auditLabels';

/**
 * @param {(field: string) => object} props.getChecklistProps Takes a field of the selection.
 * @param {string} props.hint What selecting a mention does.
 */
export default function MentionChecklists({ getChecklistProps, hint }) {
  const { findSite, getSiteName } = useRecordSites();

  function describeMention(mention) {
    const time = formatFullTimestamp(mention.writtenAt, findSite(mention).timezone);
    return {
      label: joinParts(getRecordTypeLabel(mention.recordType), time, getSiteName(mention)),
      hint: mention.excerpts.map((excerpt) => `“${excerpt}”`).join('\n'),
    };
  }

  return (
    <>
      <RecordChecklist
        title="Mentions"
        hint={hint}
        describeRecord={describeMention}
        canSelectAll
        {...getChecklistProps('mentionIds')}
      />
      <RecordChecklist
        title="Possible mentions"
        hint={`Part of a name, or a plate, can mean someone else. ${hint}`}
        describeRecord={describeMention}
        canSelectAll
        {...getChecklistProps('possibleMentionIds')}
      />
    </>
  );
}
