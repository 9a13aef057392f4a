import RelatedRecords from './RelatedRecords';
import { useErasurePreview } from './useErasurePreview';
import { buildExportDocument } from './visitorExportDocument';
import { exportVisitor } from '../../api/visitors';
import { useServices } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useServerWrite } from '../../hooks/useServerWrite';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import ButtonRow from '../common/ButtonRow';
import RecordHeading from '../common/RecordHeading';
import RecordLoader from '../common/RecordLoader';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import ScrollContent from '../common/ScrollContent';
import { describeVisitor } from '../visitors/describeVisitor';

const HINTS = {
  entries: 'A ticked entry is included with its reason. Leave any about someone else.',
  mentions: 'Of a ticked record, only the words around each mention are included.',
};

export default function ExportVisitorScreen({ route }) {
  const { visitorId } = route.params;
  const { printing, sharing } = useServices();
  const { sendReadRequest } = useServerWrite();
  const recordSelection = useErasurePreview(visitorId);
  const { result, isPreviewCurrent, buildRequestBody } = recordSelection;

  const fetchExport = (preview) =>
    sendReadRequest((client) => exportVisitor(client, visitorId, buildRequestBody(preview)));

  const [sharePdf, isSharingPdf] = useCommand(async (preview) => {
    const document = buildExportDocument(await fetchExport(preview));
    await printing.sharePdf({ ...document, fileName: 'visitor-data.pdf' });
  });

  const [shareJson, isSharingJson] = useCommand(async (preview) => {
    const text = JSON.stringify(await fetchExport(preview), null, 2);
    await sharing.shareTextFile({
      fileName: 'visitor-data.json',
      mimeType: 'application/json',
      text,
    });
  });

  return (
    <Screen title="Export their data">
      <RecordLoader result={result} recordName="visitor">
        {(preview) => (
          <>
            <ScrollContent onRefresh={result.refreshQuery}>
              <RecordHeading
                title={preview.visitor.fullName}
                subtitle={describeVisitor(preview.visitor)}
              />
              <AppText variant="secondary">
                The file has their details, visits, passes, payments, watchlist matches and roll
                calls, with earlier values. It also names hosts and staff, so read it before you
                pass it on.
              </AppText>
              <RelatedRecords preview={preview} recordSelection={recordSelection} hints={HINTS} />
            </ScrollContent>
            <ScreenFooter>
              <ButtonRow>
                <ActionButton
                  label="Share JSON"
                  variant="secondary"
                  isBusy={isSharingJson}
                  disabled={!isPreviewCurrent}
                  onPress={() => shareJson(preview)}
                />
                <ActionButton
                  label="Share PDF"
                  isBusy={isSharingPdf}
                  disabled={!isPreviewCurrent}
                  onPress={() => sharePdf(preview)}
                />
              </ButtonRow>
            </ScreenFooter>
          </>
        )}
      </RecordLoader>
    </Screen>
  );
}
