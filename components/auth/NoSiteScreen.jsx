import { hasRole } from '@gatebook/domain/roles';

import SignOutButton from './SignOutButton';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';
import ActionButton from '../common/ActionButton';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import ScrollContent from '../common/ScrollContent';

export default function NoSiteScreen({ navigation }) {
  const { session } = useStores();
  const isAdmin = hasRole(useSession().user, 'admin');
  const [refreshSession, isRefreshing] = useCommand(session.refreshSession);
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
