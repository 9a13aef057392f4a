import { isSiteMember } from '@gatebook/domain/roles';

import { useLockedUsers, useSession } from '../../hooks/useSession';

/** The device's locked users who are members of the selected site. */
export function useColleagues() {
  const { site } = useSession();
  return useLockedUsers().filter((user) => isSiteMember(user, site.id));
}
