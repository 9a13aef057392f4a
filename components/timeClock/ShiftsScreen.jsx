import HoursSummary from './HoursSummary';
import ShiftCard from './ShiftCard';
import { useShiftList } from './useShifts';
import { useSession } from '../../hooks/useSession';
import { useNow } from '../../hooks/useSiteTime';
import DateRangeField from '../common/DateRangeField';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import { useDateRange } from '../common/useDateRange';

/**
 * Lists the signed-in user's shifts at the site, or those of `userId` when `route.params` is
 * `{userId, userName, range}`.
 */
export default function ShiftsScreen({ navigation, route }) {
  const { user, site } = useSession();
  const { userId = user.id, userName, range: inheritedRange } = route.params ?? {};
  const [selectedRange, selectRange] = useDateRange();
  const range = inheritedRange ?? selectedRange;
  const result = useShiftList({ userId, ...range });
  const now = useNow();

  function changeRange(selection) {
    navigation.setParams({ range: undefined });
    selectRange(selection);
  }

  return (
    <Screen title={userName ?? 'Your shifts'}>
      <RecordList
        result={result}
        header={
          <>
            <DateRangeField range={range} onChange={changeRange} />
            {result.items.length > 0 && (
              <HoursSummary shifts={result.items} now={now} isIncomplete={Boolean(result.error)} />
            )}
          </>
        }
        renderRecord={(shift) => <ShiftCard shift={shift} now={now} />}
        emptyState={{
          title: 'No shifts on these dates',
          hint: `A shift appears here after a clock-in at ${site.name}.`,
        }}
      />
    </Screen>
  );
}
