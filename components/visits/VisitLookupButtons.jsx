import { useNavigation } from '@react-navigation/native';

import IconButton from '../common/IconButton';

/** Header buttons that look up a visit by search or by pass scan. */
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
