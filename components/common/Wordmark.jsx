import { StyleSheet, Text } from 'react-native';

import { colors, fonts } from '../../theme';

export default function Wordmark({ size = 34, color = colors.primary }) {
  return (
    <Text allowFontScaling={false} style={[styles.wordmark, { fontSize: size, color }]}>
      Gatebook
    </Text>
  );
}

const styles = StyleSheet.create({
  // The script's last letter extends beyond its advance width.
  wordmark: { fontFamily: fonts.wordmark, paddingHorizontal: 4 },
});
