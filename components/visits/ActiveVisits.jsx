import { useNavigation } from '@react-navigation/native';

import VisitList from './VisitList';
import { useOnSiteVisits } from './useVisits';

export default function ActiveVisits() {
  const navigation = useNavigation();
  const emptyState = {
    title: 'Nobody is on site',
    hint: 'Visitors appear here once they are checked in.',
    action: { label: 'Register a walk-in', onPress: () => navigation.navigate('WalkIn') },
  };
  return <VisitList result={useOnSiteVisits()} emptyState={emptyState} />;
}
