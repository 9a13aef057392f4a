import { TIME_ENTRY_KIND_LABELS } from '@gatebook/domain/timeEntries';
import { useNavigation } from '@react-navigation/native';

import { formatMetres, getEntryBadges } from './timeClockText';
import { useSiteTime } from '../../hooks/useSiteTime';
import { joinParts } from '../../utils/text';
import IconCircle from '../common/IconCircle';
import PhotoThumbnail from '../common/PhotoThumbnail';
import RecordCard from '../common/RecordCard';

const THUMBNAIL_SIZE = 44;

export default function TimeEntryCard({ entry }) {
  const navigation = useNavigation();
  const { formatTimestamp } = useSiteTime();
  return (
    <RecordCard
      title={entry.userName}
      subtitle={joinParts(
        TIME_ENTRY_KIND_LABELS[entry.kind],
        formatTimestamp(entry.at),
        entry.distanceM !== null && `${formatMetres(entry.distanceM)} away`,
        entry.overrideReason
      )}
      badges={getEntryBadges(entry)}
      leading={
        entry.photoPath ? (
          <PhotoThumbnail path={entry.photoPath} label="Selfie" size={THUMBNAIL_SIZE} />
        ) : (
          <IconCircle icon="person-outline" tone="grey" />
        )
      }
      onPress={() => navigation.navigate('TimeEntryDetail', { timeEntryId: entry.id })}
    />
  );
}
