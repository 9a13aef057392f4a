import { hasRole } from '@gatebook/domain/roles';

import SignOutButton from './SignOutButton';
import { useTemporaryPasswordPrompt } from './useTemporaryPasswordPrompt';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';
import ActionButton from '../common/ActionButton';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import ScrollContent from '../common/ScrollContent';
import SectionTitle from '../common/SectionTitle';
import JoinableSites from '../sites/JoinableSites';
import SetupSteps from '../sites/SetupSteps';

export default function NoSiteScreen({ navigation }) {
  const { session } = useStores();
  const { user } = useSession();
  const isAdmin = hasRole(user, 'admin');
  const [refreshSession, isRefreshing] = useCommand(session.refreshSession);
  useTemporaryPasswordPrompt();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          title="No site assigned, contact your supervisor"
          hint={
            isAdmin
              ? 'As an administrator, you can also create a site and then add its staff.'
              : 'Your site opens here as soon as you are added to it.'
          }
          action={{ label: 'Check again', isBusy: isRefreshing, onPress: refreshSession }}
        />
        {user.isOrganisationAdmin && (
          <>
            <JoinableSites />
            <SectionTitle title="Set up a site" />
            <SetupSteps />
          </>
        )}
      </ScrollContent>
      <ScreenFooter>
        {isAdmin && (
          <ActionButton
            label="Create site"
            icon="add"
            onPress={() => navigation.navigate('SiteForm')}
          />
        )}
        <SignOutButton />
      </ScreenFooter>
    </Screen>
  );
}
