import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import IconButton from './IconButton';
import { sizes, spacing } from '../../theme';

/**
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {React.ReactNode} [props.actions] IconButtons on the right.
 */
export default function ScreenHeader({ title, subtitle, actions }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <View style={styles.title}>
        <AppText variant="screenTitle" role="heading" numberOfLines={1}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingRight: spacing.tiny,
  },
  title: { flex: 1 },
});
