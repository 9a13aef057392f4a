import { useEffect } from 'react';

import SiteLogList from './SiteLogList';
import { getFirstName } from '../../utils/text';
import ActionButton from '../common/ActionButton';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import { VERIFICATION_TIMEOUT_MS } from '../timeClock/useColleagues';

/** The site log of `route.params.colleague`, a locked user who has just clocked in with a PIN. */
export default function ColleagueSiteLogScreen({ navigation, route }) {
  const { colleague } = route.params;

  useEffect(() => {
    const timer = setTimeout(() => navigation.goBack(), VERIFICATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [navigation]);

  return (
    <Screen title={`Site log for ${getFirstName(colleague.displayName)}`}>
      <SiteLogList reader={colleague} />
      <ScreenFooter>
        <ActionButton label="Done" onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </Screen>
  );
}
