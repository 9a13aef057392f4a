import { useVisitorSuggestions } from './useVisitorSuggestions';
import { useSiteTime } from '../../hooks/useSiteTime';
import { colors } from '../../theme';
import { joinParts } from '../../utils/text';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Panel from '../common/Panel';
import PanelRow from '../common/PanelRow';
import { describeVisitor } from '../visitors/describeVisitor';

export default function VisitorSuggestions({ searchText, onSelect }) {
  const visitors = useVisitorSuggestions(searchText);
  const { getDate, formatDate } = useSiteTime();
  if (visitors.length === 0) return null;

  function describeLastVisit({ lastVisit, isOnSite }) {
    if (!lastVisit) return 'No earlier check-in';
    return joinParts(
      isOnSite ? 'On site now' : `Last here ${formatDate(getDate(lastVisit.checkInAt))}`,
      `Host: ${lastVisit.hostName}`,
      lastVisit.vehicle?.plate
    );
  }

  function renderVisitor(visitor) {
    const details = describeVisitor(visitor);
    const lastVisitText = describeLastVisit(visitor);
    return (
      <PanelRow
        key={visitor.id}
        label={joinParts(visitor.fullName, details, lastVisitText)}
        accessibilityHint="Fills the form for this earlier visitor"
        trailing={<Icon name="add-circle-outline" color={colors.primary} />}
        onPress={() => onSelect(visitor)}>
        <AppText variant="title" numberOfLines={2}>
          {visitor.fullName}
        </AppText>
        {details !== '' && (
          <AppText variant="secondary" numberOfLines={2}>
            {details}
          </AppText>
        )}
        <AppText variant="caption" numberOfLines={2}>
          {lastVisitText}
        </AppText>
      </PanelRow>
    );
  }

  return <Panel>{visitors.map(renderVisitor)}</Panel>;
}
