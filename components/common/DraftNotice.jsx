import Notice from './Notice';
import { useSiteTime } from '../../hooks/useSiteTime';

/**
 * Explains why a form opened with content.
 *
 * @param {object} props.form The result of useDraftForm.
 */
export default function DraftNotice({ form: { resumedDraft } }) {
  const { formatTimestamp } = useSiteTime();
  if (!resumedDraft) return null;
  return (
    <Notice
      icon="document-text-outline"
      text={`Your draft (${formatTimestamp(resumedDraft.updatedAt)}) has not been sent. Finish it, or go back to discard it.`}
    />
  );
}
