import { createSiteShape } from '@gatebook/domain/siteFields';
import { IANAZone } from 'luxon';
import { z } from 'zod';

import TimezoneField from './TimezoneField';
import { createSite, deleteSite, updateSite } from '../../api/sites';
import { useStores } from '../../contexts/storesContext';
import { useRecordId } from '../../hooks/useRecordId';
import { useSiteWrite } from '../../hooks/useSiteWrite';
import { pickChanges } from '../../utils/changes';
import { getDeviceTimezone } from '../../utils/timezones';
import AppText from '../common/AppText';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import SectionTitle from '../common/SectionTitle';
import { NAME_INPUT } from '../common/inputPresets';
import { useValidatedForm } from '../common/useValidatedForm';
import GeofenceFields from '../settings/GeofenceFields';
import { geofenceFormShape, getGeofenceFormValues } from '../settings/geofenceForm';

const siteFormSchema = z.object({
  ...createSiteShape(z, IANAZone.isValidZone),
  ...geofenceFormShape,
});

/** Edits `route.params.site`, or creates a site when it is undefined. */
export default function SiteFormScreen({ navigation, route }) {
  const site = route.params?.site;
  const siteId = useRecordId(site?.id);
  const { feedback } = useStores();
  const sendSiteRequest = useSiteWrite();

  const form = useValidatedForm({
    schema: siteFormSchema,
    defaultValues: {
      name: site?.name ?? '',
      timezone: site?.timezone ?? getDeviceTimezone(),
      ...getGeofenceFormValues(site),
    },
    async onSubmit(values) {
      await sendSiteRequest((client) =>
        site
          ? updateSite(client, siteId, pickChanges(site, values))
          : createSite(client, { ...values, id: siteId })
      );
      feedback.showMessage(site ? 'Site saved' : 'Site created. Add its staff in More > Settings.');
    },
    onSuccess: () => navigation.goBack(),
  });

  const deletion = {
    recordName: 'site',
    confirmationMessage:
      'Its settings are deleted with it. A site that has records cannot be deleted.',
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
