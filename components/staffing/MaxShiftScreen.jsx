import { DEFAULT_MAX_SHIFT_HOURS } from '@gatebook/domain/limits';
import { createMaxShiftHoursSchema } from '@gatebook/domain/siteFields';
import { z } from 'zod';

import { updateSite } from '../../api/sites';
import { useSession } from '../../hooks/useSession';
import { useSiteWrite } from '../../hooks/useSiteWrite';
import AppText from '../common/AppText';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import { useEditForm } from '../common/useEditForm';
import { useSuccessHandler } from '../common/useSuccessHandler';

const maxShiftFormSchema = z.object({
  maxShiftHours: z.preprocess(Number, createMaxShiftHoursSchema(z)),
});

function getFormValues({ maxShiftHours = DEFAULT_MAX_SHIFT_HOURS }) {
  return { maxShiftHours: String(maxShiftHours) };
}

export default function MaxShiftScreen() {
  const { site } = useSession();
  const sendSiteRequest = useSiteWrite();
  const form = useEditForm({
    schema: maxShiftFormSchema,
    record: site,
    fieldViews: { maxShiftHours: { label: 'Hours' } },
    getFormValues,
    onSave: (edit) => sendSiteRequest((client) => updateSite(client, site.id, edit)),
    onSuccess: useSuccessHandler('Longest shift saved'),
  });

  return (
    <FormScreen title="Longest shift" form={form} submitLabel="Save">
      <FormTextField name="maxShiftHours" label="Hours" isRequired inputMode="numeric" />
      <AppText variant="secondary">
        {`A longer shift at ${site.name} counts no hours until a supervisor confirms or corrects it. A change applies to clock-ins from now on.`}
      </AppText>
    </FormScreen>
  );
}
