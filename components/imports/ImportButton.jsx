import { useNavigation } from '@react-navigation/native';

import { getImportKind } from './importKinds';
import IconButton from '../common/IconButton';

/** The header action of a list whose records can be imported. */
export default function ImportButton({ kindName }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="document-attach-outline"
      label={getImportKind(kindName).title}
      onPress={() => navigation.navigate('Import', { kindName })}
    />
  );
}
