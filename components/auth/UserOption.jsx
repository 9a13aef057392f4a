import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { getInitials } from '../../utils/text';
import AppText from '../common/AppText';
import TouchTarget from '../common/TouchTarget';

/** @param {(userId: string) => void} props.onSelect */
function UserOption({ user, name, isSelected, onSelect }) {
  return (
    <TouchTarget
      role="radio"
      label={name}
      aria-checked={isSelected}
      onPress={() => onSelect(user.id)}
      style={styles.user}>
      <View style={[styles.avatar, isSelected && styles.selectedAvatar]}>
        <AppText
          variant="section"
          color={isSelected ? colors.onPrimary : colors.primary}
          allowFontScaling={false}>
          {getInitials(user.displayName)}
        </AppText>
      </View>
      <AppText variant="label" numberOfLines={3} style={styles.name}>
        {name}
      </AppText>
    </TouchTarget>
  );
}

// Memoized, since a selection changes at most two options.
export default memo(UserOption);

const styles = StyleSheet.create({
  user: { alignItems: 'center', justifyContent: 'flex-start', width: 82, gap: spacing.small },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    borderRadius: radii.round,
    backgroundColor: colors.tint,
  },
  selectedAvatar: { backgroundColor: colors.primary },
  name: { maxWidth: '100%', textAlign: 'center' },
});
