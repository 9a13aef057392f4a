import { MAX_LINE_LENGTH } from '@gatebook/domain/limits';
import { StyleSheet, TextInput, View } from 'react-native';

import Icon from './Icon';
import IconButton from './IconButton';
import { colors, radii, sizes, spacing, typography } from '../../theme';

/**
 * @param {string} props.label The placeholder and the accessibility label.
 * @param {string} props.value
 * @param {(text: string) => void} props.onChange
 * @param {boolean} [props.autoFocus]
 */
export default function SearchField({ label, value, onChange, autoFocus = false }) {
  return (
    <View style={styles.frame}>
      <Icon name="search-outline" size={20} color={colors.muted} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_LINE_LENGTH}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear"
          color={colors.muted}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: spacing.gutter,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.mainAction,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
