import { INCIDENT_CATEGORY_LABELS } from '@gatebook/domain/incidents';
import { StyleSheet } from 'react-native';

import { getSeverityBadge, getStatusBadge } from './incidentBadges';
import AppText from '../common/AppText';
import Card from '../common/Card';
import PhotoGallery from '../common/PhotoGallery';
import RecordHeading from '../common/RecordHeading';
import StatusBadge from '../common/StatusBadge';
import FlagNotices from '../review/FlagNotices';

export default function IncidentSummary({ incident }) {
  const { photoPaths } = incident;
  const severityBadge = getSeverityBadge(incident);

  return (
    <>
      <RecordHeading
        title={`${INCIDENT_CATEGORY_LABELS[incident.category]} incident`}
        subtitle={incident.locationText}
        badge={getStatusBadge(incident)}
      />
      <FlagNotices flags={incident.flags} />
      <Card style={styles.description}>
        <StatusBadge label={`${severityBadge.label} severity`} tone={severityBadge.tone} />
        <AppText selectable style={styles.descriptionText}>
          {incident.description}
        </AppText>
      </Card>
      {photoPaths.length > 0 && <PhotoGallery paths={photoPaths} />}
    </>
  );
}

const styles = StyleSheet.create({
  description: { alignItems: 'flex-start' },
  descriptionText: { alignSelf: 'stretch', lineHeight: 23 },
});
