import CheckOutButton from './CheckOutButton';
import GateNote from './GateNote';
import ParkingFeeCard from './ParkingFeeCard';
import VisitMenu from './VisitMenu';
import VisitObservations from './VisitObservations';
import VisitSummary from './VisitSummary';
import { hasParking } from './parkingFee';
import { useVisit } from './useVisits';
import { getVisitBadge } from './visitBadge';
import { useCurrentRecordId } from '../../hooks/useCurrentRecordId';
import ActionButton from '../common/ActionButton';
import RecordHeading from '../common/RecordHeading';
import RecordLoader from '../common/RecordLoader';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import ScrollContent from '../common/ScrollContent';
import VisitFeeCollections from '../feeCollections/VisitFeeCollections';
import VisitHostCard from '../hosts/VisitHostCard';

export default function VisitDetailScreen({ navigation, route }) {
  const result = useVisit(useCurrentRecordId(route.params.visitId));

  return (
    <Screen title="Visit">
      <RecordLoader result={result} recordName="visit">
        {(visit) => (
          <>
            <ScrollContent onRefresh={result.refreshQuery}>
              <RecordHeading
                title={visit.visitor.fullName}
                subtitle={visit.visitor.company}
                badge={getVisitBadge(visit)}
              />
              <VisitObservations visit={visit} />
              <GateNote text={visit.gateNote} />
              {hasParking(visit) && <ParkingFeeCard visit={visit} />}
              {hasParking(visit) && <VisitFeeCollections visit={visit} />}
              <VisitHostCard visit={visit} />
              <VisitSummary visit={visit} />
              <VisitMenu visit={visit} />
            </ScrollContent>
            {visit.status === 'expected' && (
              <ScreenFooter>
                <ActionButton
                  label="Check in"
                  onPress={() => navigation.navigate('CheckIn', { visit })}
                />
              </ScreenFooter>
            )}
            {visit.status === 'on_site' && (
              <ScreenFooter>
                <CheckOutButton visit={visit} />
              </ScreenFooter>
            )}
          </>
        )}
      </RecordLoader>
    </Screen>
  );
}
