import { pickReportText } from '@gatebook/domain/dailyReports';

import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import {
  buildDismissReplacedTextAction,
  buildSubmitDailyReportAction,
} from '../../offline/dailyReportActions';
import { compareAscending } from '../../utils/comparators';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import ButtonRow from '../common/ButtonRow';
import Card from '../common/Card';
import Notice from '../common/Notice';

function joinParagraphs(texts) {
  return [...new Set(texts.filter(Boolean))].join('\n\n') || null;
}

function combineVersions(versions) {
  const sortedVersions = [...versions].sort(compareAscending((version) => version.submittedAt));
  return {
    summary: joinParagraphs(sortedVersions.map((version) => version.summary)),
    notes: joinParagraphs(sortedVersions.map((version) => version.notes)),
  };
}

/** One of `report.replacedTexts`, for the report's author. */
export default function ReplacedTextCard({ report, replacedText }) {
  const { clock, feedback, outbox } = useStores();
  const { site } = useSession();
  const { formatTimestamp } = useSiteTime();

  async function saveText(text) {
    const actionInput = buildSubmitDailyReportAction(report.id, site, {
      ...text,
      date: report.date,
      submittedAt: clock.getTimestamp(),
      expectedValues: pickReportText(report),
      restoredTextId: replacedText.id,
    });
    feedback.showSuccessMessage('Daily report saved', await outbox.submitAction(actionInput));
  }

  const [keepBothTexts] = useCommand(() => saveText(combineVersions([replacedText, report])));

  const [restoreText] = useCommand(async () => {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Restore this version?',
      message: 'It replaces the summary and notes that the report has now.',
      confirmLabel: 'Restore',
      isDestructive: true,
    });
    if (isConfirmed) await saveText(pickReportText(replacedText));
  });

  const [dismissText] = useCommand(async () => {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Dismiss this version?',
      message: 'The report stays as it is now, and this version can no longer be restored.',
      confirmLabel: 'Dismiss',
      isDestructive: true,
    });
    if (isConfirmed)
      await outbox.submitAction(buildDismissReplacedTextAction(report, replacedText.id));
  });

  return (
    <Card>
      <Notice
        text={`This version (${formatTimestamp(replacedText.submittedAt)}) was replaced by the one above`}
      />
      <AppText selectable>{replacedText.summary}</AppText>
      {Boolean(replacedText.notes) && (
        <>
          <AppText variant="secondary">Notes</AppText>
          <AppText selectable>{replacedText.notes}</AppText>
        </>
      )}
      <ButtonRow>
        <ActionButton label="Keep both" variant="secondary" isCompact onPress={keepBothTexts} />
        <ActionButton label="Restore" variant="secondary" isCompact onPress={restoreText} />
        <ActionButton label="Dismiss" variant="destructive" isCompact onPress={dismissText} />
      </ButtonRow>
    </Card>
  );
}
