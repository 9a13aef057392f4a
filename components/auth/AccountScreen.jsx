import SignOutButton from './SignOutButton';
import SiteList from './SiteList';
import SwitchUserButton from './SwitchUserButton';
import { useStores } from '../../contexts/storesContext';
import { useSession } from '../../hooks/useSession';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';
import RecordHeading from '../common/RecordHeading';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import ScrollContent from '../common/ScrollContent';
import SectionTitle from '../common/SectionTitle';
import { getRoleBadge } from '../staff/staffLabels';

export default function AccountScreen({ navigation }) {
  const { session } = useStores();
  const { user, site, sites, hasPin } = useSession();

  function openSite({ id }) {
    if (id === site?.id) navigation.popTo('Main', { screen: 'Home' });
    else session.switchSite(id);
  }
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
          {site && (
            <MenuRow
              title={hasPin ? 'Change PIN' : 'Set a PIN'}
              hint="Opens Gatebook on this device, also without signal"
              icon="keypad-outline"
              onPress={() => navigation.navigate('SetPin')}
            />
          )}
        </Panel>
        {sites.length > 0 && <SectionTitle title={sites.length > 1 ? 'Switch site' : 'Site'} />}
        <SiteList onSelect={openSite} />
      </ScrollContent>
      <ScreenFooter>
        {site && <SwitchUserButton />}
        <SignOutButton />
      </ScreenFooter>
    </Screen>
  );
}
