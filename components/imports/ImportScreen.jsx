import { usePreventRemove } from '@react-navigation/native';

import ColumnForm from './ColumnForm';
import ImportInstructions from './ImportInstructions';
import ImportProblem from './ImportProblem';
import ImportResult from './ImportResult';
import { getImportKind } from './importKinds';
import { useFileImport } from './useFileImport';
import { useStores } from '../../contexts/storesContext';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';
import LoadingState from '../common/LoadingState';
import RecordHeading from '../common/RecordHeading';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import ScrollContent from '../common/ScrollContent';

const PASSWORD_CONFIRMATION = {
  title: 'Have you noted the passwords?',
  message: 'They cannot be shown again. To get new ones, import the file again.',
  confirmLabel: 'Close list',
  cancelLabel: 'Stay',
};

export default function ImportScreen({ navigation, route }) {
  const { feedback } = useStores();
  const kind = getImportKind(route.params?.kindName ?? 'bookings');
  const fileImport = useFileImport(kind.name);
  const { file, result, error, isSaved, isBusy } = fileImport;
  const hasPasswords = Boolean(kind.hasPasswords && result?.newCount > 0);
  const showsPasswords = hasPasswords && Boolean(isSaved);

  // Only the response to the save has the passwords, so the screen also stays while it is awaited.
  usePreventRemove(showsPasswords || (hasPasswords && isBusy), async ({ data }) => {
    if (showsPasswords && (await feedback.requestConfirmation(PASSWORD_CONFIRMATION))) {
      navigation.dispatch(data.action);
    }
  });

  if (fileImport.isChoosingColumns) return <ColumnForm fileImport={fileImport} />;
  return (
    <Screen title={kind.title}>
      {result ? (
        <ImportResult key={isSaved ? 'saved' : 'preview'} kind={kind} fileImport={fileImport} />
      ) : (
        <ScrollContent>
          {file ? <RecordHeading title={file.name} /> : <ImportInstructions kind={kind} />}
          {error && <ImportProblem kind={kind} error={error} onRetry={fileImport.reloadPreview} />}
          {file && !error && <LoadingState />}
        </ScrollContent>
      )}
      <ScreenFooter>
        <ButtonRow>
          {!showsPasswords && (
            <ActionButton
              label={file ? 'Other file' : 'Choose a file'}
              variant={file ? 'secondary' : 'primary'}
              disabled={isBusy}
              onPress={fileImport.pickFile}
            />
          )}
          {result?.newCount > 0 && !isSaved && (
            <ActionButton
              label={kind.getSaveLabel(result.newCount, fileImport.options)}
              isBusy={isBusy}
              onPress={fileImport.saveRecords}
            />
          )}
          {isSaved && <ActionButton label="Done" onPress={navigation.goBack} />}
        </ButtonRow>
      </ScreenFooter>
    </Screen>
  );
}
