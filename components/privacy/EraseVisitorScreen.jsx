import { REDACTED_TEXT } from '@gatebook/domain/erasure';

import RelatedRecords from './RelatedRecords';
import { describeErasure, describeOpenRecords, listSelectedVisitors } from './privacyText';
import { useRecordSelection } from './useRecordSelection';
import { eraseVisitor } from '../../api/visitors';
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
  mentions: `In a ticked record and its history, the words in brackets become ${REDACTED_TEXT}.`,
};

const ON_SITE_WARNING =
  'They are on site now. After this, guards and roll calls see only “Erased visitor”. Check them out first if you can.';

export default function EraseVisitorScreen({ navigation, route }) {
  const { visitorId } = route.params;
  const { feedback } = useStores();
  const { saveRecord } = useServerWrite();
  const recordSelection = useRecordSelection(visitorId);
  const { result, isPreviewCurrent, getSelection, buildRequestBody } = recordSelection;

  const [confirmErasure, isErasing] = useCommand(async (preview) => {
    const isConfirmed = await feedback.requestConfirmation({
      title: `Erase ${preview.visitor.fullName}?`,
      message: describeErasure(preview, getSelection(preview)),
      confirmLabel: 'Erase',
      isDestructive: true,
    });
    if (!isConfirmed) return;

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
