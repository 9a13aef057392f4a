import DateOrderChips from './DateOrderChips';
import ImportInstructions from './ImportInstructions';
import { getErrorMessage } from '../../utils/errors';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Notice from '../common/Notice';

/**
 * Renders the `error` of a failed dry run.
 *
 * @param {(answers?: {dateOrder: string}) => void} props.onRetry
 */
export default function ImportProblem({ kind, error, onRetry }) {
  if (error.field === 'dateOrder') {
    return (
      <Card>
        <AppText variant="title">Does the day or the month come first?</AppText>
        <AppText variant="secondary">{error.message}</AppText>
        <DateOrderChips onChange={(dateOrder) => onRetry({ dateOrder })} />
      </Card>
    );
  }
  return (
    <>
      <Notice tone="red" text={getErrorMessage(error)} />
      {error.field === 'file' ? (
        <ImportInstructions kind={kind} />
      ) : (
        <ActionButton label="Try again" onPress={onRetry} />
      )}
    </>
  );
}
