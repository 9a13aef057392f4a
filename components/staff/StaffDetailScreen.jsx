import { canAdministerAccount } from '@gatebook/domain/roles';
import { useMemo } from 'react';

import StaffMenu from './StaffMenu';
import { formatAccountSites, getAccountBadge } from './staffLabels';
import { createStaffMemberQuery } from '../../caching/staffQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import DetailPanel from '../common/DetailPanel';
import Notice from '../common/Notice';
import RecordHeading from '../common/RecordHeading';
import RecordLoader from '../common/RecordLoader';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';

export default function StaffDetailScreen({ route }) {
  const { userId } = route.params;
  const { user, site, sites } = useSession();
  const result = useQuery(useMemo(() => createStaffMemberQuery(site, userId), [site, userId]));

  return (
    <Screen title="Staff member">
      <RecordLoader result={result} recordName="staff member">
        {(account) => (
          <ScrollContent onRefresh={result.refreshQuery}>
            <RecordHeading title={account.displayName} badge={getAccountBadge(account)} />
            <DetailPanel
              rows={{ Email: account.email, Sites: formatAccountSites(account, sites) }}
            />
            <StaffMenu account={account} />
            {!canAdministerAccount(user, account) && (
              <Notice
                tone="grey"
                text="Only an administrator of all this person's sites can change their email, role or password, or deactivate them."
              />
            )}
          </ScrollContent>
        )}
      </RecordLoader>
    </Screen>
  );
}
