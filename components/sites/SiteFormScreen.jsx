import { createSiteShape } from '@gatebook/domain/siteFields';
import { IANAZone } from 'luxon';
import { z } from 'zod';

import TimezoneField from './TimezoneField';
import { fetchSiteDeletionMessage } from './siteDeletion';
import { createSite, deleteSite, updateSite } from '../../api/sites';
import { useStores } from '../../contexts/storesContext';
import { useRecordId } from '../../hooks/useRecordId';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import { useSiteWrite } from '../../hooks/useSiteWrite';
import { formatTimezone, getDeviceTimezone } from '../../utils/timezones';
import AppText from '../common/AppText';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import SectionTitle from '../common/SectionTitle';
import { NAME_INPUT } from '../common/inputPresets';
import { useEditForm } from '../common/useEditForm';
import GeofenceFields from '../settings/GeofenceFields';
import {
  GEOFENCE_FIELD_VIEWS,
  geofenceFormShape,
  getGeofenceFormValues,
} from '../settings/geofenceForm';

const siteFormSchema = z.object({
  ...createSiteShape(z, IANAZone.isValidZone),
  ...geofenceFormShape,
});

const FIELD_VIEWS = {
  name: { label: 'Site name' },
  timezone: { label: 'Timezone', format: (timezone) => formatTimezone(timezone) },
  ...GEOFENCE_FIELD_VIEWS,
};

function getSiteFormValues(site) {
  return {
    name: site.name ?? '',
    timezone: site.timezone ?? getDeviceTimezone(),
    ...getGeofenceFormValues(site),
  };
}

/** Edits `route.params.site`, or creates a site when it is undefined. */
export default function SiteFormScreen({ navigation, route }) {
  const initialSite = route.params?.site;
  const { sites } = useSession();
  const site = sites.find(({ id }) => id === initialSite?.id) ?? initialSite;
  const siteId = useRecordId(site?.id);
  const { feedback } = useStores();
  const sendSiteRequest = useSiteWrite();
  const { sendReadRequest } = useServerWrite();

  function getSuccessMessage() {
    if (site) return 'Site saved';
    // Only a user's first site is selected automatically.
    return sites.length === 0 ? 'Site created' : 'Site created. Switch to it under Your account.';
  }

  // A user's first site replaces the navigator, which unmounts this form before `onSuccess`.
  async function saveSite(request) {
    await sendSiteRequest(request);
    feedback.showMessage(getSuccessMessage());
  }

  const form = useEditForm({
    schema: siteFormSchema,
    record: site,
    fieldViews: FIELD_VIEWS,
    getFormValues: getSiteFormValues,
    onCreate: (fields) => saveSite((client) => createSite(client, { ...fields, id: siteId })),
    onSave: (edit) => saveSite((client) => updateSite(client, siteId, edit)),
    onSuccess: () => navigation.goBack(),
  });

  const deletion = {
    recordName: 'site',
    fetchConfirmationMessage: () =>
      sendReadRequest((client) => fetchSiteDeletionMessage(client, siteId)),
    onDelete: () => sendSiteRequest((client) => deleteSite(client, siteId)),
  };

  return (
    <FormScreen
      title={site ? 'Edit site' : 'New site'}
      form={form}
      submitLabel="Save site"
      deletion={site && deletion}>
      <FormTextField name="name" label="Site name" isRequired {...NAME_INPUT} />
      <TimezoneField />
      <SectionTitle title="Site zone" />
      <AppText variant="secondary">Staff clock in and out within this circle.</AppText>
      <GeofenceFields />
    </FormScreen>
  );
}
