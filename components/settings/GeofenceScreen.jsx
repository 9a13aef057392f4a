import { z } from 'zod';

import GeofenceFields from './GeofenceFields';
import { GEOFENCE_FIELD_VIEWS, geofenceFormShape, getGeofenceFormValues } from './geofenceForm';
import { updateSite } from '../../api/sites';
import { useSession } from '../../hooks/useSession';
import { useSiteWrite } from '../../hooks/useSiteWrite';
import AppText from '../common/AppText';
import FormScreen from '../common/FormScreen';
import { useEditForm } from '../common/useEditForm';
import { useSuccessHandler } from '../common/useSuccessHandler';

const geofenceFormSchema = z.object(geofenceFormShape);

export default function GeofenceScreen() {
  const { site } = useSession();
  const sendSiteRequest = useSiteWrite();
  const form = useEditForm({
    schema: geofenceFormSchema,
    record: site,
    fieldViews: GEOFENCE_FIELD_VIEWS,
    getFormValues: getGeofenceFormValues,
    onSave: (edit) => sendSiteRequest((client) => updateSite(client, site.id, edit)),
    onSuccess: useSuccessHandler('Geofence saved'),
  });

  return (
    <FormScreen title="Geofence" form={form} submitLabel="Save geofence">
      <AppText variant="secondary">
        {`The site zone is a circle around the centre of ${site.name}. Clocking in or out anywhere else needs a reason, and is flagged.`}
      </AppText>
      <GeofenceFields />
    </FormScreen>
  );
}
