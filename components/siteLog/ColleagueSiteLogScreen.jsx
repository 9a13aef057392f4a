import { useEffect, useState } from 'react';

import SiteLogList from './SiteLogList';
import { getFirstName } from '../../utils/text';
import ActionButton from '../common/ActionButton';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import ScrollContent from '../common/ScrollContent';
import { VERIFICATION_TIMEOUT_MS } from '../timeClock/useColleagues';

/** The site log of `route.params.colleague`, a locked user who has just clocked in with a PIN. */
export default function ColleagueSiteLogScreen({ navigation, route }) {
  const { colleague } = route.params;
  const [isVerified, setIsVerified] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsVerified(false), VERIFICATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen title={`Site log for ${getFirstName(colleague.displayName)}`}>
      {isVerified ? (
        <SiteLogList reader={colleague} />
      ) : (
        <ScrollContent>
          <EmptyState title="Your PIN is needed again" hint="Switch user to go on reading." />
        </ScrollContent>
      )}
      <ScreenFooter>
        <ActionButton label="Done" onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </Screen>
  );
}
