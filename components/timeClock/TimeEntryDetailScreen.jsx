import { TIME_ENTRY_KIND_LABELS } from '@gatebook/domain/timeEntries';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import LongShiftPanel from './LongShiftPanel';
import TimeEntryMenu from './TimeEntryMenu';
import TimeEntrySummary from './TimeEntrySummary';
import { getEntryBadges } from './timeClockText';
import { createEntryShiftQuery } from '../../caching/shiftQueries';
import { createTimeEntryQuery } from '../../caching/timeEntryQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import { spacing } from '../../theme';
import { joinParts } from '../../utils/text';
import PhotoGallery from '../common/PhotoGallery';
import RecordHeading from '../common/RecordHeading';
import RecordLoader from '../common/RecordLoader';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';
import StatusBadge from '../common/StatusBadge';

export default function TimeEntryDetailScreen({ route }) {
  const { timeEntryId } = route.params;
  const { site } = useSession();
  const { formatTimestamp } = useSiteTime();
  const result = useQuery(
    useMemo(() => createTimeEntryQuery(site, timeEntryId), [site, timeEntryId])
  );
  const shiftQuery = useMemo(() => createEntryShiftQuery(site, timeEntryId), [site, timeEntryId]);
  const shiftResult = useQuery(shiftQuery);
  const [shift] = shiftResult.items;

  return (
    <Screen title="Time entry">
      <RecordLoader result={result} recordName="entry">
        {(entry) => (
          <ScrollContent onRefresh={result.refreshQuery}>
            <RecordHeading
              title={entry.userName}
              subtitle={joinParts(TIME_ENTRY_KIND_LABELS[entry.kind], formatTimestamp(entry.at))}
            />
            <View style={styles.evidence}>
              {entry.photoPath && <PhotoGallery paths={[entry.photoPath]} label="Selfie" />}
              <View style={styles.badges}>
                {getEntryBadges(entry).map((badge) => (
                  <StatusBadge key={badge.label} {...badge} />
                ))}
              </View>
            </View>
            {shift && <LongShiftPanel shift={shift} onRefresh={shiftResult.refreshQuery} />}
            <TimeEntrySummary entry={entry} shift={shift} />
            <TimeEntryMenu entry={entry} shift={shift} />
          </ScrollContent>
        )}
      </RecordLoader>
    </Screen>
  );
}

const styles = StyleSheet.create({
  evidence: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.gap },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tiny },
});
