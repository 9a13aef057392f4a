import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { radii } from '../../theme';
import ActionButton from '../common/ActionButton';

export default function RollCallButton() {
  const navigation = useNavigation();
  return (
    <ActionButton
      label="Roll call"
      variant="destructive"
      isCompact
      onPress={() => navigation.navigate('RollCall')}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', borderRadius: radii.round },
});
