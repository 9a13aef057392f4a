import { isSiteMember } from '@gatebook/domain/roles';

import { useLockedUsers, useSession } from '../../hooks/useSession';

// A screen that a colleague's PIN has opened then closes, so that nobody else acts in their name.
export const VERIFICATION_TIMEOUT_MS = 3 * 60 * 1000;

/** The device's locked users who are members of the selected site. */
export function useColleagues() {
  const { site } = useSession();
  return useLockedUsers().filter((user) => isSiteMember(user, site.id));
}
