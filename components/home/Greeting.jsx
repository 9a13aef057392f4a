import { View } from 'react-native';

import { useSession } from '../../hooks/useSession';
import { useNow, useSiteTime } from '../../hooks/useSiteTime';
import { getLocalHour } from '../../utils/dates';
import { getFirstName, joinParts } from '../../utils/text';
import AppText from '../common/AppText';

const REFRESH_INTERVAL_MS = 60_000;

function getGreeting(hour) {
  if (hour < 4 || hour >= 18) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

export default function Greeting() {
  const { user, site } = useSession();
  const { today, formatDate } = useSiteTime();
  const hour = getLocalHour(useNow(REFRESH_INTERVAL_MS), site.timezone);
  return (
    <View>
      <AppText variant="greeting" role="heading" numberOfLines={2}>
        {`${getGreeting(hour)}, ${getFirstName(user.displayName)}`}
      </AppText>
      <AppText variant="secondary" numberOfLines={2}>
        {joinParts(site.name, formatDate(today))}
      </AppText>
    </View>
  );
}
