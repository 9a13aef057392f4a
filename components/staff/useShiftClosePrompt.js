import { isSiteMember } from '@gatebook/domain/roles';

import { listShifts } from '../../api/shifts';
import { getTimeEntry } from '../../api/timeEntries';
import { useStores } from '../../contexts/storesContext';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import { navigationRef } from '../common/navigationRef';

/** Resolves with the clock-in of the user's open shift at one of `siteIds`, if there is one. */
async function findOpenClockIn(client, userId, siteIds) {
  const pages = await Promise.all(
    siteIds.map((siteId) => listShifts(client, { siteId, userId, limit: 1 }))
  );
  const openShift = pages.flatMap((page) => page.items).find((shift) => shift.isOpen);
  return openShift && getTimeEntry(client, openShift.id);
}

/** Returns `promptShiftClose(account)`, for a deactivated account, which cannot clock out. */
export function useShiftClosePrompt() {
  const { feedback } = useStores();
  const { user, sites } = useSession();
  const { sendReadRequest } = useServerWrite();

  return async function promptShiftClose(account) {
    const siteIds = account.siteIds.filter((siteId) => isSiteMember(user, siteId));
    const entry = await sendReadRequest((client) => findOpenClockIn(client, account.id, siteIds));
    if (!entry) return;
    const site = sites.find(({ id }) => id === entry.siteId);
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Close their shift?',
      message: `${account.displayName} is still clocked in at ${site.name} and can no longer clock out.`,
      confirmLabel: 'Close shift',
      cancelLabel: 'Leave open',
    });
    // The caller's screen can have closed by now.
    if (isConfirmed) navigationRef.navigate('CloseShift', { entry, viewedSiteId: site.id });
  };
}
