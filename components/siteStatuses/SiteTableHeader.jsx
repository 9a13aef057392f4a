import { View } from 'react-native';

import { SITE_FIGURES } from './siteFigures';
import { columnStyles, rowStyles } from './tableStyles';
import AppText from '../common/AppText';

const COLUMNS = { site: { label: 'Site' }, ...SITE_FIGURES };

export default function SiteTableHeader() {
  return (
    <View style={[rowStyles.row, rowStyles.first]}>
      {Object.entries(COLUMNS).map(([key, { label }]) => (
        <AppText key={key} variant="caption" style={columnStyles[key]}>
          {label}
        </AppText>
      ))}
    </View>
  );
}
