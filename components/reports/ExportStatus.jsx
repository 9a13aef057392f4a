import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useCommand } from '../../hooks/useCommand';
import { spacing, tones } from '../../theme';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';

function formatFileSize(byteCount) {
  const kilobytes = Math.ceil(byteCount / 1000);
  return kilobytes < 1000 ? `${kilobytes} kB` : `${(kilobytes / 1000).toFixed(1)} MB`;
}

function describeExportState({ status, byteCount }) {
  if (status === 'ready') return ['Report ready', formatFileSize(byteCount)];
  if (byteCount === 0) return ['Preparing', 'Waiting for the server'];
  return ['Downloading', `${formatFileSize(byteCount)} so far`];
}

/** @param {object} props.state A downloading or ready state of useReportExport. */
export default function ExportStatus({ state, onCancel }) {
  const [shareFile] = useCommand(() => state.shareFile());
  const [title, detail] = describeExportState(state);
  const isReady = state.status === 'ready';
  return (
    <Card style={styles.card}>
      {isReady ? (
        <Icon name="checkmark-circle" size={24} color={tones.green.foreground} />
      ) : (
        <ActivityIndicator aria-label={title} />
      )}
      <View style={styles.text}>
        <AppText variant="title" aria-live="polite">
          {title}
        </AppText>
        <AppText variant="caption" numberOfLines={4}>
          {state.fileName}
        </AppText>
        <AppText variant="secondary">{detail}</AppText>
      </View>
      <ActionButton
        label={isReady ? 'Share' : 'Cancel'}
        variant="secondary"
        isCompact
        onPress={isReady ? shareFile : onCancel}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.small },
  text: { flex: 1 },
});
