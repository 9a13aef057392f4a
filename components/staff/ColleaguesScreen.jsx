import { StyleSheet, View } from 'react-native';

import { useCallableColleagues } from './useCallableColleagues';
import AppText from '../common/AppText';
import Card from '../common/Card';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import StatusBadge from '../common/StatusBadge';
import CallButton from '../rollCall/CallButton';

const EMPTY_STATE = {
  title: 'No phone numbers yet',
  hint: 'An administrator adds them in Settings > Staff.',
};

function renderColleague({ displayName, phone, shiftStartedAt }) {
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText variant="title">{displayName}</AppText>
        <AppText variant="secondary" selectable>
          {phone}
        </AppText>
        {Boolean(shiftStartedAt) && (
          <View style={styles.badge}>
            <StatusBadge label="On shift" tone="green" />
          </View>
        )}
      </View>
      <CallButton fullName={displayName} phone={phone} />
    </Card>
  );
}

export default function ColleaguesScreen() {
  const result = useCallableColleagues();
  return (
    <Screen title="Call a colleague">
      <RecordList result={result} emptyState={EMPTY_STATE} renderRecord={renderColleague} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 2 },
  badge: { flexDirection: 'row', marginTop: 2 },
});
