import { findPassProblem } from '@gatebook/domain/recurringPasses';
import { useNavigation } from '@react-navigation/native';

import SuggestionCard from './SuggestionCard';
import { useServices } from '../../contexts/storesContext';
import { useSiteTime } from '../../hooks/useSiteTime';
import { buildPassVisit } from '../../offline/visitActions';
import { joinParts } from '../../utils/text';
import { getPassBadge } from '../recurringPasses/passText';
import { describeVisitor } from '../visitors/describeVisitor';

/** Starts the check-in of the recurring `pass` without its code, or opens an invalid one. */
export default function PassSuggestion({ pass, onOpenVisit }) {
  const navigation = useNavigation();
  const { createId } = useServices();
  const { today } = useSiteTime();
  const isValid = !findPassProblem(pass, today);

  function handlePress() {
    if (isValid) onOpenVisit(buildPassVisit(pass, createId()));
    else navigation.navigate('RecurringPassDetail', { passId: pass.id });
  }

  return (
    <SuggestionCard
      title={pass.visitor.fullName}
      lines={[describeVisitor(pass.visitor), joinParts('Multi-day pass', `Host: ${pass.hostName}`)]}
      badge={getPassBadge(pass, today)}
      actionLabel={isValid ? 'Check in' : 'Open'}
      isPrimary={isValid}
      onPress={handlePress}
    />
  );
}
