import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import VisitDetail from './VisitDetail';
import EmptyState from '../common/EmptyState';
import ScrollContent from '../common/ScrollContent';
import SplitView from '../common/SplitView';
import { useIsTablet } from '../common/useIsTablet';

/**
 * Renders the selected visit in a side pane on a tablet, and navigates to VisitDetail on a phone.
 *
 * @param {(selection: {selectedVisitId, onSelectVisit}) => React.ReactNode} props.children
 */
export default function VisitSplitView({ children }) {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const [selectedVisitId, setSelectedVisitId] = useState(null);

  function selectVisit(visit) {
    if (isTablet) setSelectedVisitId(visit.id);
    else navigation.navigate('VisitDetail', { visitId: visit.id });
  }

  const detailPane = selectedVisitId ? (
    <VisitDetail
      key={selectedVisitId}
      visitId={selectedVisitId}
      onDeleted={() => setSelectedVisitId(null)}
    />
  ) : (
    <ScrollContent>
      <EmptyState title="No visit selected" hint="Choose a visit to see its details." />
    </ScrollContent>
  );

  return (
    <SplitView sidePane={detailPane} sideWidthRatio={1.5}>
      {children({ selectedVisitId: isTablet ? selectedVisitId : null, onSelectVisit: selectVisit })}
    </SplitView>
  );
}
