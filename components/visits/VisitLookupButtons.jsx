import { useNavigation } from '@react-navigation/native';

import IconButton from '../common/IconButton';

/** Finds a leaving visitor without scrolling through everyone on site. */
export default function VisitLookupButtons() {
  const navigation = useNavigation();

  return (
    <>
      <IconButton
        icon="qr-code-outline"
        label="Scan a badge"
        onPress={() => navigation.navigate('PassScanner')}
      />
      <IconButton
        icon="search-outline"
        label="Search visits"
        onPress={() => navigation.navigate('Search')}
      />
    </>
  );
}
