import { Pressable, StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { colors, radii, sizes, spacing } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';

// Limits the drag gesture to the handles, so that the rest of a row still scrolls the form.
const DRAG_AREA = { left: 0, width: sizes.touchTarget };

function swapWithPrevious(ids, index) {
  return [...ids.slice(0, index - 1), ids[index], ids[index - 1], ...ids.slice(index + 1)];
}

/**
 * Reorders `checkpointIds` by a drag gesture, or by a button for one-handed and screen reader use.
 *
 * @param {string[]} props.checkpointIds
 * @param {(id: string) => string} props.getName
 * @param {(ids: string[]) => void} props.onChange
 */
export default function CheckpointOrderList({ checkpointIds, getName, onChange }) {
  function renderRow({ item: id, drag, isActive }) {
    const index = checkpointIds.indexOf(id);
    const name = getName(id);
    return (
      <View style={[styles.row, isActive && styles.activeRow]}>
        <Pressable aria-hidden tabIndex={-1} onPressIn={drag} style={styles.handle}>
          <Icon name="reorder-two-outline" size={24} color={colors.muted} />
        </Pressable>
        <AppText numberOfLines={3} style={styles.name}>{`${index + 1}. ${name}`}</AppText>
        {index > 0 && (
          <IconButton
            icon="arrow-up"
            label={`Move ${name} up`}
            color={colors.primary}
            onPress={() => onChange(swapWithPrevious(checkpointIds, index))}
          />
        )}
        <IconButton
          icon="close"
          label={`Remove ${name}`}
          color={colors.muted}
          onPress={() => onChange(checkpointIds.filter((otherId) => otherId !== id))}
        />
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <DraggableFlatList
        data={checkpointIds}
        keyExtractor={(id) => id}
        renderItem={renderRow}
        onDragEnd={({ data }) => onChange(data)}
        activationDistance={1}
        dragHitSlop={DRAG_AREA}
        scrollEnabled={false}
        initialNumToRender={checkpointIds.length}
        keyboardShouldPersistTaps="handled"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: spacing.tiny, borderRadius: radii.panel },
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.control },
  activeRow: { backgroundColor: colors.tint },
  handle: {
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  name: { flex: 1, marginVertical: spacing.small },
});
