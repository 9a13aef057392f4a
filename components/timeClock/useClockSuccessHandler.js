import { useNavigation } from '@react-navigation/native';

import { useStores } from '../../contexts/storesContext';
import { useSession } from '../../hooks/useSession';
import { getFirstName } from '../../utils/text';
import { useSiteLogCounts } from '../siteLog/useSiteLog';

/** The clock form's `onSuccess`. A clock-in opens the site log if that has something new. */
export function useClockSuccessHandler(kind, colleague) {
  const navigation = useNavigation();
  const { feedback } = useStores();
  const { user } = useSession();
  const { totalCount } = useSiteLogCounts((colleague ?? user).id);

  return function handleSuccess(actionResult) {
    const message = colleague
      ? `${getFirstName(colleague.displayName)} clocked ${kind}`
      : `Clocked ${kind}`;
    feedback.showSuccessMessage(message, actionResult);
    if (kind === 'out' || totalCount === 0) navigation.goBack();
    else if (colleague) navigation.replace('ColleagueSiteLog', { colleague });
    else navigation.replace('SiteLog');
  };
}
