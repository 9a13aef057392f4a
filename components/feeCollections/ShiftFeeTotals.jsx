import SiteShiftFeeTotals from './SiteShiftFeeTotals';
import { useSession } from '../../hooks/useSession';

/**
 * The fees that someone who is clocking out has collected, at each site that the device holds.
 *
 * @param {?import('../../api/schema').Shift} props.shift Their open or latest shift.
 * @param {import('../../api/schema').User} [props.colleague] Who it is, if not the active user.
 */
export default function ShiftFeeTotals({ shift, colleague }) {
  const { user, sites } = useSession();
  const guardId = (colleague ?? user).id;
  // After a clock-in on another device, this one knows only when the previous shift ended.
  const startAt = shift?.endedAt ?? shift?.startedAt ?? '';
  return sites.map((site) => (
    <SiteShiftFeeTotals key={site.id} site={site} guardId={guardId} startAt={startAt} />
  ));
}
