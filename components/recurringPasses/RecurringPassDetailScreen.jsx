import { useMemo } from 'react';

import PassMenu from './PassMenu';
import { describePassProblem, describeValidity, getPassBadge } from './passText';
import { useOnSiteVisitsByVisitorId } from './useRecurringPasses';
import { createRecurringPassQuery } from '../../caching/recurringPassQueries';
import { useServices, useStores } from '../../contexts/storesContext';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import { buildDeletePassAction } from '../../offline/recurringPassActions';
import { buildPassVisit } from '../../offline/visitActions';
import { formatVehicle } from '../../utils/labels';
import ActionButton from '../common/ActionButton';
import DeleteRow from '../common/DeleteRow';
import DetailPanel from '../common/DetailPanel';
import MenuRow from '../common/MenuRow';
import Notice from '../common/Notice';
import Panel from '../common/Panel';
import RecordHeading from '../common/RecordHeading';
import RecordLoader from '../common/RecordLoader';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import ScrollContent from '../common/ScrollContent';
import CheckOutButton from '../visits/CheckOutButton';

export default function RecurringPassDetailScreen({ navigation, route }) {
  const { passId } = route.params;
  const { outbox } = useStores();
  const { createId } = useServices();
  const { site } = useSession();
  const siteTime = useSiteTime();
  const onSiteVisits = useOnSiteVisitsByVisitorId();
  const result = useQuery(useMemo(() => createRecurringPassQuery(site, passId), [site, passId]));

  function deletePass(pass) {
    navigation.goBack();
    return outbox.submitAction(buildDeletePassAction(pass));
  }

  function renderPass(pass) {
    const { visitor, visitorId, groupName } = pass;
    const visit = onSiteVisits.get(visitorId);
    const problemText = describePassProblem(pass, siteTime);
    return (
      <>
        <ScrollContent onRefresh={result.refreshQuery}>
          <RecordHeading
            title={visitor.fullName}
            subtitle={visitor.company}
            badge={getPassBadge(pass, siteTime.today)}
          />
          {problemText && <Notice tone="red" text={problemText} />}
          <DetailPanel
            rows={{
              'On site since': visit && siteTime.formatTimestamp(visit.checkInAt),
              Valid: describeValidity(pass, siteTime),
              'Arrival time': pass.arrivalTime,
              Group: groupName,
              Host: pass.hostName,
              Purpose: pass.purpose,
              Destination: pass.destination,
              'Note for the gate': pass.gateNote,
              Phone: visitor.phone,
              Email: visitor.email,
              Vehicle: formatVehicle(pass.vehicle),
            }}
          />
          {!pass.revokedAt && (
            <PassMenu
              passes={[pass]}
              onEdit={() => navigation.navigate('EditRecurringPass', { pass })}
            />
          )}
          <Panel>
            {pass.revokedAt && (
              <MenuRow
                title="Issue a new pass"
                hint="It has a new code"
                icon="add-circle-outline"
                tone="green"
                onPress={() => navigation.navigate('NewRecurringPass', { template: pass })}
              />
            )}
            {!pass.isPending && (
              <MenuRow
                title="Visitor and their visits"
                icon="person-outline"
                tone="violet"
                onPress={() => navigation.navigate('VisitorDetail', { visitorId })}
              />
            )}
            <DeleteRow
              recordName="pass"
              confirmationMessage="Its code stops working. The visits made on it remain."
              onDelete={() => deletePass(pass)}
            />
          </Panel>
        </ScrollContent>
        {visit && (
          <ScreenFooter>
            <CheckOutButton visit={visit} />
          </ScreenFooter>
        )}
        {!visit && !problemText && (
          <ScreenFooter>
            <ActionButton
              label="Check in"
              onPress={() =>
                navigation.navigate('CheckIn', { visit: buildPassVisit(pass, createId()) })
              }
            />
          </ScreenFooter>
        )}
      </>
    );
  }

  return (
    <Screen title="Multi-day pass">
      <RecordLoader result={result} recordName="pass">
        {renderPass}
      </RecordLoader>
    </Screen>
  );
}
