import EmergencyFooter from './EmergencyFooter';
import EmergencyNumberCard from './EmergencyNumberCard';
import SosStatusCard from './SosStatusCard';
import { useAlerts, useAlertTimeFormatter } from '../../hooks/useAlerts';
import { useLastSession } from '../../hooks/useSession';
import OpenAlertList from '../alerts/OpenAlertList';
import { isOwnSos } from '../alerts/alertRules';
import { buildSosMessage } from '../alerts/alertText';
import Notice from '../common/Notice';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';
import SectionTitle from '../common/SectionTitle';
import RollCallCard from '../rollCall/RollCallCard';

/** A locked device opens it too, with only the SOS and the numbers. */
export default function EmergencyScreen() {
  const { user, site, isLocked } = useLastSession();
  const { openAlerts, deviceSosIds } = useAlerts();
  const sos = openAlerts.find(({ id }) => deviceSosIds.includes(id));
  const ownAlerts = openAlerts.filter((alert) => isOwnSos(alert, { user, deviceSosIds }));
  const formatTime = useAlertTimeFormatter(sos ?? { siteId: site.id });
  // A site that an earlier release stored has no `emergencyNumbers` until it is reloaded.
  const numbers = site.emergencyNumbers ?? [];
  const messageText =
    sos && !sos.safeAt ? buildSosMessage(sos, formatTime) : `Emergency at ${site.name}. `;

  return (
    <Screen title="Emergency" subtitle={site.name}>
      {/* `key` scrolls a new SOS's status into view. */}
      <ScrollContent key={sos?.id}>
        {sos && <SosStatusCard sos={sos} numbers={numbers} messageText={messageText} />}
        <SectionTitle title="Call for help" />
        {numbers.map((number, index) => (
          <EmergencyNumberCard key={index} number={number} messageText={messageText} />
        ))}
        {numbers.length === 0 && (
          <Notice
            tone="grey"
            text="This site has no emergency numbers yet. A supervisor adds them in Settings."
          />
        )}
        {!isLocked && (
          <>
            <SectionTitle title="Evacuation" />
            <RollCallCard />
            <OpenAlertList alerts={openAlerts.filter((alert) => !ownAlerts.includes(alert))} />
          </>
        )}
      </ScrollContent>
      <EmergencyFooter ownAlerts={ownAlerts} />
    </Screen>
  );
}
