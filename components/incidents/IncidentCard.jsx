import { formatReferenceNumber, INCIDENT_CATEGORY_LABELS } from '@gatebook/domain/incidents';
import { MAX_LINE_LENGTH } from '@gatebook/domain/limits';
import { StyleSheet, View } from 'react-native';

import { getSeverityBadge, getStatusBadge } from './incidentBadges';
import { useSiteTime } from '../../hooks/useSiteTime';
import { joinParts } from '../../utils/text';
import IconCircle from '../common/IconCircle';
import PhotoThumbnail from '../common/PhotoThumbnail';
import RecordCard from '../common/RecordCard';

const THUMBNAIL_SIZE = 56;
const CATEGORY_ICONS = {
  security: 'shield-outline',
  safety: 'medkit-outline',
  property: 'cube-outline',
  other: 'warning-outline',
};

export default function IncidentCard({ incident, onPress }) {
  const { formatTimestamp } = useSiteTime();
  const { referenceNumber, category, description, locationText, createdAt, photoPaths } = incident;
  const severityBadge = getSeverityBadge(incident);

  return (
    <RecordCard
      // A screen reader reads the whole title, and a description can have 10,000 characters.
      title={description.slice(0, MAX_LINE_LENGTH).replace(/\s+/g, ' ')}
      subtitle={joinParts(
        referenceNumber && `No. ${formatReferenceNumber(referenceNumber)}`,
        formatTimestamp(createdAt),
        INCIDENT_CATEGORY_LABELS[category],
        locationText
      )}
      badges={[severityBadge, getStatusBadge(incident)]}
      leading={
        <View style={styles.leading}>
          {photoPaths.length > 0 ? (
            <PhotoThumbnail path={photoPaths[0]} label="First photo" size={THUMBNAIL_SIZE} />
          ) : (
            <IconCircle icon={CATEGORY_ICONS[category]} tone={severityBadge.tone} />
          )}
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  leading: { alignItems: 'center', width: THUMBNAIL_SIZE },
});
