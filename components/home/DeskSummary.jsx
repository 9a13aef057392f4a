import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import TouchTarget from '../common/TouchTarget';
import ShiftStatus from '../timeClock/ShiftStatus';
import { useOnSiteVisits } from '../visits/useVisits';

export default function DeskSummary() {
  const navigation = useNavigation();
  const { itemCount } = useOnSiteVisits();

  return (
    <Card style={styles.card}>
      <TouchTarget
        label={itemCount === null ? 'Visitors on site' : `${itemCount} on site`}
        onPress={() => navigation.navigate('Visits', { screen: 'Active' })}>
        <AppText variant="heading" color={colors.primary}>
          {itemCount ?? '–'}
        </AppText>
        <AppText variant="secondary">on site</AppText>
      </TouchTarget>
      <View style={styles.divider} />
      <ShiftStatus />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.gutter },
  divider: { width: 1, height: 44, backgroundColor: colors.divider },
});
