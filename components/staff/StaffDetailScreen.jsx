import { canAdministerAccount, canEditAccount } from '@gatebook/domain/roles';
import { useMemo } from 'react';

import StaffMenu from './StaffMenu';
import { describeAccountRestriction, formatSiteNames, getAccountBadge } from './staffLabels';
import { createStaffMemberQuery } from '../../caching/staffQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import DetailPanel from '../common/DetailPanel';
import Notice from '../common/Notice';
import RecordHeading from '../common/RecordHeading';
import RecordLoader from '../common/RecordLoader';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';
import { useAdministeredSites } from '../sites/useAdministeredSites';

export default function StaffDetailScreen({ route }) {
  const { userId } = route.params;
  const { user, site } = useSession();
  const { sites } = useAdministeredSites();
  const result = useQuery(useMemo(() => createStaffMemberQuery(site, userId), [site, userId]));

  return (
    <Screen title="Staff member">
      <RecordLoader result={result} recordName="staff member">
        {(account) => (
          <ScrollContent onRefresh={result.refreshQuery}>
            <RecordHeading title={account.displayName} badge={getAccountBadge(account)} />
            <DetailPanel
              rows={{
                Email: account.email,
                Phone: account.phone,
                'Employee number': account.employeeNumber,
                Sites: formatSiteNames(account.siteIds, sites),
                Password: account.isPasswordTemporary ? 'Temporary' : null,
              }}
            />
            {canEditAccount(user, account) && <StaffMenu account={account} />}
            {!canAdministerAccount(user, account) && (
              <Notice tone="grey" text={describeAccountRestriction(user, account)} />
            )}
          </ScrollContent>
        )}
      </RecordLoader>
    </Screen>
  );
}
