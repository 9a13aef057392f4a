import { useMemo } from 'react';

import SetupSteps from './SetupSteps';
import { createParkingRulesQuery } from '../../caching/parkingRuleQueries';
import { createPatrolRoutesQuery } from '../../caching/patrolQueries';
import { createColleaguesQuery } from '../../caching/staffQueries';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useDismissal } from '../../hooks/useDismissal';
import { useSession } from '../../hooks/useSession';
import { useIsSiteLoaded } from '../../hooks/useWorkingSet';
import SectionTitle from '../common/SectionTitle';

/** The selected site's SetupSteps, until all are done or they are hidden on this device. */
export default function SetupChecklist() {
  const { user, site } = useSession();
  const isSiteLoaded = useIsSiteLoaded();
  const staff = useCachedRecords(useMemo(() => createColleaguesQuery(site, user.id), [site, user]));
  const routes = useCachedRecords(useMemo(() => createPatrolRoutesQuery(site), [site]));
  const parkingRules = useCachedRecords(useMemo(() => createParkingRulesQuery(site), [site]));
  const [isHidden, hideChecklist] = useDismissal(`setupChecklistHidden/${site.id}`);

  const isDoneByStep = {
    site: true,
    // The site form requires the zone.
    zone: true,
    staff: staff.length > 0,
    emergencyNumbers: site.emergencyNumbers?.length > 0,
    routes: routes.length > 0,
    parking: parkingRules.length > 0,
  };
  if (isHidden || !isSiteLoaded || Object.values(isDoneByStep).every(Boolean)) return null;
  return (
    <>
      <SectionTitle title="Finish setting up" action={{ label: 'Hide', onPress: hideChecklist }} />
      <SetupSteps isDoneByStep={isDoneByStep} />
    </>
  );
}
