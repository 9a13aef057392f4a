import { useNavigation } from '@react-navigation/native';

import SectionTitle from '../common/SectionTitle';
import VisitCard from '../visits/VisitCard';
import { useOnSiteVisits } from '../visits/useVisits';

const MAX_VISIT_COUNT = 3;

export default function LatestArrivals() {
  const navigation = useNavigation();
  const visits = useOnSiteVisits().items.slice(-MAX_VISIT_COUNT).reverse();
  if (visits.length === 0) return null;

  return (
    <>
      <SectionTitle
        title="Latest arrivals"
        action={{
          label: 'Everyone on site',
          onPress: () => navigation.navigate('Visits', { screen: 'Active' }),
        }}
      />
      {visits.map((visit) => (
        <VisitCard
          key={visit.id}
          visit={visit}
          onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
        />
      ))}
    </>
  );
}
