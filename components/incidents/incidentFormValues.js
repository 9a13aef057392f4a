import { createIncidentShape, PHOTO_LIMIT_MESSAGE } from '@gatebook/domain/incidents';
import { MAX_INCIDENT_PHOTO_COUNT } from '@gatebook/domain/limits';
import { z } from 'zod';

export const incidentFormSchema = z.object({
  ...createIncidentShape(z),
  photoPaths: z.array(z.string()).max(MAX_INCIDENT_PHOTO_COUNT, PHOTO_LIMIT_MESSAGE),
});

export function getIncidentFormValues(incident) {
  return {
    category: incident.category ?? 'security',
    severity: incident.severity ?? 'medium',
    locationText: incident.locationText ?? '',
    description: incident.description ?? '',
    photoPaths: incident.photoPaths ?? [],
  };
}
