import { View } from 'react-native';

import SiteFigure from './SiteFigure';
import SiteHeading from './SiteHeading';
import { SITE_FIGURES } from './siteFigures';
import { columnStyles, rowStyles } from './tableStyles';

export default function SiteTableRow({ status, loadedAt, isLast }) {
  return (
    <View style={[rowStyles.row, isLast && rowStyles.last]}>
      <SiteHeading status={status} style={columnStyles.site} />
      {Object.entries(SITE_FIGURES).map(([key, figure]) => (
        <SiteFigure
          key={key}
          figure={figure}
          status={status}
          loadedAt={loadedAt}
          style={columnStyles[key]}
        />
      ))}
    </View>
  );
}
