import { StyleSheet, Text } from 'react-native';

import { colors, fonts } from '../../theme';

/**
 * The app's name in its script font.
 *
 * @param {number} [props.size] The font size.
 * @param {string} [props.color]
 */
export default function Wordmark({ size = 34, color = colors.primary }) {
  return (
    <Text allowFontScaling={false} style={[styles.wordmark, { fontSize: size, color }]}>
      Gatebook
    </Text>
  );
}

const styles = StyleSheet.create({
  // The font's last glyph extends beyond its advance width, so the padding prevents clipping.
  wordmark: { fontFamily: fonts.wordmark, paddingHorizontal: 4 },
});
