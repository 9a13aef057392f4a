import ImportInstructions from './ImportInstructions';
import ImportProblem from './ImportProblem';
import ImportResult from './ImportResult';
import { useBookingImport } from './useBookingImport';
import { formatCount } from '../../utils/text';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';
import LoadingState from '../common/LoadingState';
import RecordHeading from '../common/RecordHeading';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import ScrollContent from '../common/ScrollContent';

export default function BookingImportScreen({ navigation }) {
  const { file, result, error, isSaved, isBusy, pickFile, reloadPreview, saveBookings } =
    useBookingImport();

  return (
    <Screen title="Import bookings">
      {result ? (
        <ImportResult
          key={isSaved ? 'saved' : 'preview'}
          fileName={file.name}
          result={result}
          isSaved={isSaved}
          onChangeDateOrder={reloadPreview}
        />
      ) : (
        <ScrollContent>
          {file ? <RecordHeading title={file.name} /> : <ImportInstructions />}
          {error && <ImportProblem error={error} onRetry={reloadPreview} />}
          {file && !error && <LoadingState />}
        </ScrollContent>
      )}
      <ScreenFooter>
        <ButtonRow>
          <ActionButton
            label={file ? 'Other file' : 'Choose a CSV file'}
            variant={file ? 'secondary' : 'primary'}
            disabled={isBusy}
            onPress={pickFile}
          />
          {result?.newCount > 0 && !isSaved && (
            <ActionButton
              label={`Book ${formatCount(result.newCount, 'visit')}`}
              isBusy={isBusy}
              onPress={saveBookings}
            />
          )}
          {isSaved && <ActionButton label="Done" onPress={navigation.goBack} />}
        </ButtonRow>
      </ScreenFooter>
    </Screen>
  );
}
