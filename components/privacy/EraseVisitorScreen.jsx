import RelatedRecords from './RelatedRecords';
import {
  describeErasure,
  describeOpenRecords,
  listSelectedVisitors,
  MENTION_ERASURE_HINT,
} from './privacyText';
import { useErasurePreview } from './useErasurePreview';
import { eraseVisitor, previewVisitorErasure } from '../../api/visitors';
import { visitorCollection } from '../../caching/visitorQueries';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useServerWrite } from '../../hooks/useServerWrite';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Notice from '../common/Notice';
import RecordHeading from '../common/RecordHeading';
import RecordLoader from '../common/RecordLoader';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import ScrollContent from '../common/ScrollContent';
import { describeVisitor } from '../visitors/describeVisitor';

const HINTS = {
  entries:
    'A ticked entry is deleted with its history. Leave any about someone else, such as another driver of the same vehicle.',
  mentions: MENTION_ERASURE_HINT,
};

const ON_SITE_WARNING =
  'They are on site now. After this, guards and roll calls see only “Erased visitor”. Check them out first if you can.';

function listExcerptKeys(mentions) {
  return mentions.flatMap(({ id, excerpts }) => excerpts.map((excerpt) => `${id}/${excerpt}`));
}

export default function EraseVisitorScreen({ navigation, route }) {
  const { visitorId } = route.params;
  const { feedback } = useStores();
  const { sendReadRequest, saveRecord } = useServerWrite();
  const recordSelection = useErasurePreview(visitorId);
  const { result, isPreviewCurrent, getSelection, buildRequestBody } = recordSelection;

  /** Once the name is erased, nothing would find a mention that has arrived since `preview`. */
  async function hasNewMentions(preview) {
    const { mentions } = await sendReadRequest((client) =>
      previewVisitorErasure(client, visitorId, getSelection(preview).otherVisitorIds)
    );
    const seenKeys = new Set(listExcerptKeys(preview.mentions));
    return listExcerptKeys(mentions).some((key) => !seenKeys.has(key));
  }

  const [confirmErasure, isErasing] = useCommand(async (preview) => {
    const isConfirmed = await feedback.requestConfirmation({
      title: `Erase ${preview.visitor.fullName}?`,
      message: describeErasure(preview, getSelection(preview)),
      confirmLabel: 'Erase',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (await hasNewMentions(preview)) {
      await result.reloadQuery();
      feedback.showWarning('Not erased yet. A new mention has come in, so check the list again.');
      return;
    }

    const body = buildRequestBody(preview);
    await saveRecord(visitorCollection, (client) => eraseVisitor(client, visitorId, body));
    feedback.showMessage('Visitor erased');
    if (navigation.isFocused()) navigation.goBack();
  });

  function renderPreview(preview) {
    const { visitor } = preview;
    const visitors = listSelectedVisitors(preview, getSelection(preview));
    const openRecordsText = describeOpenRecords(visitors);
    return (
      <>
        <ScrollContent onRefresh={result.refreshQuery}>
          <RecordHeading title={visitor.fullName} subtitle={describeVisitor(visitor)} />
          <AppText variant="secondary">
            Their name, contacts, company and plates are removed from their visits, roll calls and
            the audit log. Visit times, hosts and fees remain.
          </AppText>
          {visitors.some(({ isOnSite }) => isOnSite) && (
            <Notice tone="red" text={ON_SITE_WARNING} />
          )}
          {Boolean(openRecordsText) && <Notice text={openRecordsText} />}
          <RelatedRecords preview={preview} recordSelection={recordSelection} hints={HINTS} />
        </ScrollContent>
        <ScreenFooter>
          <ActionButton
            label="Erase their details"
            variant="destructive"
            isBusy={isErasing || result.isLoading}
            disabled={!isPreviewCurrent}
            onPress={() => confirmErasure(preview)}
          />
        </ScreenFooter>
      </>
    );
  }

  return (
    <Screen title="Erase visitor">
      <RecordLoader result={result} recordName="visitor">
        {renderPreview}
      </RecordLoader>
    </Screen>
  );
}
