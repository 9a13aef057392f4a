import SigningSecretCard from './SigningSecretCard';
import TestEventFooter from './TestEventFooter';
import { formatEvents, getLinkEvents } from './linkEvents';
import { useSession } from '../../hooks/useSession';
import AppText from '../common/AppText';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';
import SectionTitle from '../common/SectionTitle';

export default function AccessControlScreen({ navigation }) {
  const { site } = useSession();
  const url = site.accessControlRef;
  const editEvents = () => navigation.navigate('AccessControlEvents');
  const editUrl = () => navigation.navigate('AccessControlUrl');

  return (
    <Screen title="Access control">
      <ScrollContent>
        {url ? (
          <>
            <SectionTitle title="Link" action={{ label: 'Edit URL', onPress: editUrl }} />
            <Card>
              <AppText selectable>{url}</AppText>
              <AppText variant="secondary">
                The events below are sent here. If that fails, a check-in still succeeds and the
                server tries again for an hour.
              </AppText>
            </Card>
            <SectionTitle title="Events" action={{ label: 'Choose events', onPress: editEvents }} />
            <Card>
              <AppText>{formatEvents(getLinkEvents(site))}</AppText>
            </Card>
          </>
        ) : (
          <EmptyState
            title="No access system linked"
            hint="Add its URL to send it each check-in and check-out at this site. You can then add alerts."
            action={{ label: 'Add URL', onPress: editUrl }}
          />
        )}
        <SectionTitle title="Signing secret" />
        <SigningSecretCard />
      </ScrollContent>
      {Boolean(url) && <TestEventFooter key={url} />}
    </Screen>
  );
}
