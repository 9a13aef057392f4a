import { StyleSheet, View } from 'react-native';

import { useVisitorSuggestions } from './useVisitorSuggestions';
import { useSiteTime } from '../../stores/useSiteTime';
import { colors, spacing } from '../../theme';
import { joinParts } from '../../utils/text';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Panel from '../common/Panel';
import TouchTarget from '../common/TouchTarget';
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
      <TouchTarget
        key={visitor.id}
        label={joinParts(visitor.fullName, details, lastVisitText)}
        accessibilityHint="Fills the form for this earlier visitor"
        onPress={() => onSelect(visitor)}
        style={styles.row}>
        <View style={styles.text}>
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
        </View>
        <Icon name="add-circle-outline" color={colors.primary} />
      </TouchTarget>
    );
  }

  return <Panel>{visitors.map(renderVisitor)}</Panel>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.small,
  },
  text: { flex: 1, gap: 2 },
});
