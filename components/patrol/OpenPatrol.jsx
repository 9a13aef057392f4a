import { getUnscannedCheckpoints } from '@gatebook/domain/patrols';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import CheckpointList from './CheckpointList';
import PatrolProgress from './PatrolProgress';
import ReportProblemButton from './ReportProblemButton';
import { formatCheckpointCount } from './patrolText';
import { useProblemReporter } from './useProblemReporter';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { buildEndPatrolAction, listUnverifiedQrValues } from '../../offline/patrolActions';
import { spacing } from '../../theme';
import ActionButton from '../common/ActionButton';
import Notice from '../common/Notice';
import ScreenFooter from '../common/ScreenFooter';
import ScrollContent from '../common/ScrollContent';

/** The signed-in guard's own open patrol session. */
export default function OpenPatrol({ session, onRefresh }) {
  const navigation = useNavigation();
  const { outbox, queue, feedback, clock } = useStores();
  const reportProblem = useProblemReporter();
  const unscannedCheckpoints = getUnscannedCheckpoints(session);
  const isFullyScanned = unscannedCheckpoints.length === 0;

  function confirmIncompleteEnd() {
    const hasUnverifiedScan = listUnverifiedQrValues(queue.getState().actions, session).length > 0;
    return feedback.requestConfirmation({
      title: `End with ${formatCheckpointCount(unscannedCheckpoints)} not scanned?`,
      message: hasUnverifiedScan
        ? 'The patrol will show as incomplete. A new label that you scanned counts once you have signal.'
        : 'The patrol will be recorded as incomplete.',
      confirmLabel: 'End patrol',
      cancelLabel: 'Keep going',
      isDestructive: true,
    });
  }

  const [endPatrol] = useCommand(async () => {
    if (!isFullyScanned && !(await confirmIncompleteEnd())) return;
    await outbox.enqueueAction(buildEndPatrolAction(session, clock.getTimestamp()));
  });

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <PatrolProgress session={session} />
        <CheckpointList session={session} onPressCheckpoint={reportProblem} />
        <ReportProblemButton session={session} />
      </ScrollContent>
      {isFullyScanned ? (
        <ScreenFooter>
          <Notice tone="green" text="All checkpoints scanned" />
          <ActionButton label="End" onPress={endPatrol} />
        </ScreenFooter>
      ) : (
        <ScreenFooter>
          <View style={styles.actions}>
            <ActionButton label="End" variant="secondary" onPress={endPatrol} style={styles.end} />
            <ActionButton
              label="Scan"
              icon="scan-outline"
              onPress={() => navigation.navigate('PatrolScanner', { patrolSessionId: session.id })}
              style={styles.scan}
            />
          </View>
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.gap },
  end: { minWidth: 100 },
  scan: { flex: 1 },
});
