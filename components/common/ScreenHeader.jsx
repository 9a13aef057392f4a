import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import IconButton from './IconButton';
import { sizes, spacing } from '../../theme';

/**
 * @param {string} props.title
 * @param {React.ReactNode} [props.actions] IconButtons on the right.
 */
export default function ScreenHeader({ title, actions }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <AppText variant="screenTitle" role="heading" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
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
