import { memo } from 'react';

import VisitCard from './VisitCard';

function VisitRow({ visit, onSelectVisit, ...cardProps }) {
  return <VisitCard visit={visit} onPress={() => onSelectVisit(visit)} {...cardProps} />;
}

// Memoized, since the list renders again for each change to any visit and each batch of new rows.
export default memo(VisitRow);
