import SignOutButton from './SignOutButton';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../stores/useCommand';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import ScrollContent from '../common/ScrollContent';

export default function NoSiteScreen() {
  const { session } = useStores();
  const [refreshSession, isRefreshing] = useCommand(session.refreshSession);
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          title="No site assigned, contact your supervisor"
          hint="Your site opens here as soon as you are added to it."
          action={{ label: 'Check again', isBusy: isRefreshing, onPress: refreshSession }}
        />
      </ScrollContent>
      <ScreenFooter>
        <SignOutButton />
      </ScreenFooter>
    </Screen>
  );
}
