import { z } from 'zod';

import GeofenceFields from './GeofenceFields';
import { geofenceFormShape, getGeofenceFormValues } from './geofenceForm';
import { updateSite } from '../../api/sites';
import { useStores } from '../../contexts/storesContext';
import { useSession } from '../../stores/useSession';
import { useSiteWrite } from '../../stores/useSiteWrite';
import AppText from '../common/AppText';
import FormScreen from '../common/FormScreen';
import { useValidatedForm } from '../common/useValidatedForm';

const geofenceFormSchema = z.object(geofenceFormShape);

export default function GeofenceScreen({ navigation }) {
  const { feedback } = useStores();
  const { site } = useSession();
  const sendSiteRequest = useSiteWrite();
  const form = useValidatedForm({
    schema: geofenceFormSchema,
    defaultValues: getGeofenceFormValues(site),
    onSubmit: (geofence) => sendSiteRequest((client) => updateSite(client, site.id, geofence)),
    onSuccess() {
      feedback.showMessage('Geofence saved');
      navigation.goBack();
    },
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
