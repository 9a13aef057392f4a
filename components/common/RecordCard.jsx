import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Card from './Card';
import StatusBadge from './StatusBadge';
import TouchTarget from './TouchTarget';
import { getBadgeText } from './badgeText';
import { SelectedRowContext } from '../../contexts/listDetailContexts';
import { colors, spacing } from '../../theme';

/**
 * A list row.
 *
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {string} [props.caption] A second line of details.
 * @param {object[]} [props.badges] The props of each StatusBadge.
 * @param {string} [props.figure] A value in bold on the right, such as a time or a fee.
 * @param {string} [props.figureCaption]
 * @param {React.ReactNode} [props.leading] An icon or thumbnail.
 * @param {boolean} [props.isSelected]
 * @param {() => void} props.onPress
 */
export default function RecordCard({
  title,
  subtitle,
  caption,
  badges = [],
  figure,
  figureCaption,
  leading,
  isSelected = false,
  onPress,
}) {
  const isHighlighted = useContext(SelectedRowContext) || isSelected;
  const label = [title, subtitle, caption, ...badges.map(getBadgeText), figureCaption, figure]
    .filter(Boolean)
    .join(', ');
  return (
    <TouchTarget label={label} aria-selected={isHighlighted} onPress={() => onPress()}>
      <Card style={[styles.card, isHighlighted && styles.selected]}>
        {leading}
        <View style={styles.text}>
          <AppText variant="title" numberOfLines={2}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="secondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
          {Boolean(caption) && (
            <AppText variant="secondary" numberOfLines={2}>
              {caption}
            </AppText>
          )}
          {badges.length > 0 && (
            <View style={styles.badges}>
              {badges.map((badge) => (
                <StatusBadge key={badge.label} {...badge} />
              ))}
            </View>
          )}
        </View>
        {Boolean(figure) && (
          <View style={styles.figure}>
            <AppText variant="figure" color={colors.primary} style={styles.figureText}>
              {figure}
            </AppText>
            {Boolean(figureCaption) && <AppText variant="caption">{figureCaption}</AppText>}
          </View>
        )}
      </Card>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderColor: colors.card },
  selected: { borderColor: colors.primary },
  text: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tiny, marginTop: 2 },
  figure: { alignItems: 'flex-end', maxWidth: '45%' },
  figureText: { textAlign: 'right' },
});
