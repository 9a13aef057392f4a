import SignOutButton from './SignOutButton';
import SiteList from './SiteList';
import { useSession } from '../../stores/useSession';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';
import RecordHeading from '../common/RecordHeading';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import ScrollContent from '../common/ScrollContent';
import SectionTitle from '../common/SectionTitle';
import { getRoleBadge } from '../staff/staffLabels';

export default function AccountScreen({ navigation }) {
  const { user, sites } = useSession();
  return (
    <Screen title="Your account">
      <ScrollContent>
        <RecordHeading
          title={user.displayName}
          subtitle={user.email}
          badge={getRoleBadge(user.role)}
        />
        <Panel>
          <MenuRow
            title="Change password"
            icon="key-outline"
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </Panel>
        {sites.length > 0 && <SectionTitle title={sites.length > 1 ? 'Switch site' : 'Site'} />}
        <SiteList />
      </ScrollContent>
      <ScreenFooter>
        <SignOutButton />
      </ScreenFooter>
    </Screen>
  );
}
