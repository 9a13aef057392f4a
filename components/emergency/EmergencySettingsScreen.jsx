import { useSession } from '../../hooks/useSession';
import { joinParts } from '../../utils/text';
import { getLinkEvents } from '../accessControl/linkEvents';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Notice from '../common/Notice';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';
import SectionTitle from '../common/SectionTitle';

export default function EmergencySettingsScreen({ navigation }) {
  const { site } = useSession();
  const numbers = site.emergencyNumbers ?? [];
  const isControlRoomLinked =
    Boolean(site.accessControlRef) && getLinkEvents(site).includes('alert.raised');

  return (
    <Screen title="Emergencies">
      <ScrollContent>
        <SectionTitle
          title="Numbers"
          action={{ label: 'Edit numbers', onPress: () => navigation.navigate('EmergencyNumbers') }}
        />
        {numbers.length === 0 ? (
          <Notice text="Guards have no number to call from Emergency. Add at least one." />
        ) : (
          <Card>
            {numbers.map(({ name, phone }, index) => (
              <AppText key={index}>{joinParts(name, phone)}</AppText>
            ))}
          </Card>
        )}

        <SectionTitle title="Who an alert reaches" />
        <Card>
          <AppText>
            Supervisors of this site get every alert, whichever site they have selected. Its guards
            get an SOS and an evacuation.
          </AppText>
          <AppText variant="title">
            Gatebook must be open on their screen, with a connection. Nobody is reached while the
            app is closed or in the background, or the screen is off.
          </AppText>
          <AppText variant="secondary">
            Gatebook never calls or texts anyone by itself, and does not contact the emergency
            services. The alarm plays at the media volume of the device.
          </AppText>
        </Card>

        <SectionTitle
          title="Control room"
          action={{ label: 'Access control', onPress: () => navigation.navigate('AccessControl') }}
        />
        {isControlRoomLinked ? (
          <Notice tone="green" text="Each alert is also sent to the URL under Access control." />
        ) : (
          <Notice text="No control room gets alerts. To reach one at any hour, add its URL under Access control and choose the alert events." />
        )}
      </ScrollContent>
    </Screen>
  );
}
