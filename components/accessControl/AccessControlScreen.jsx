import SigningSecretCard from './SigningSecretCard';
import TestEventFooter from './TestEventFooter';
import { useSession } from '../../hooks/useSession';
import AppText from '../common/AppText';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';
import SectionTitle from '../common/SectionTitle';

export default function AccessControlScreen({ navigation }) {
  const url = useSession().site.accessControlRef;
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
                Each check-in and check-out is sent here. If that fails, the check-in still succeeds
                and the server tries again for an hour.
              </AppText>
            </Card>
          </>
        ) : (
          <EmptyState
            title="No access system linked"
            hint="Add its URL to send it each check-in and check-out at this site."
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
