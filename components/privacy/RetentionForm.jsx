import { createRetentionDaysSchema } from '@gatebook/domain/siteFields';
import { z } from 'zod';

import { describeRetention } from './privacyText';
import { previewRetentionPolicy, updateRetentionPolicy } from '../../api/retention';
import { retentionPolicyCollection } from '../../caching/retentionQueries';
import { useStores } from '../../contexts/storesContext';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import AppText from '../common/AppText';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import SectionTitle from '../common/SectionTitle';
import { useEditForm } from '../common/useEditForm';
import { useSuccessHandler } from '../common/useSuccessHandler';

const FIELD_VIEWS = {
  visitorRetentionDays: { label: 'Days after their last visit', nullText: 'Never erase' },
  selfieRetentionDays: { label: 'Days after clocking in or out', nullText: 'Never erase' },
};

const daysSchema = z.preprocess(
  (text) => (text.trim() ? Number(text) : null),
  createRetentionDaysSchema(z).nullable()
);

const retentionFormSchema = z.object({
  visitorRetentionDays: daysSchema,
  selfieRetentionDays: daysSchema,
});

function getFormValues({ visitorRetentionDays, selfieRetentionDays }) {
  return {
    visitorRetentionDays: String(visitorRetentionDays ?? ''),
    selfieRetentionDays: String(selfieRetentionDays ?? ''),
  };
}

function renderDaysField(name) {
  const { label, nullText } = FIELD_VIEWS[name];
  return <FormTextField name={name} label={label} placeholder={nullText} inputMode="numeric" />;
}

export default function RetentionForm({ policy }) {
  const { site } = useSession();
  const { feedback } = useStores();
  const { sendReadRequest, saveRecord } = useServerWrite();

  async function confirmPolicy(values) {
    if (!values.visitorRetentionDays && !values.selfieRetentionDays) return true;
    const preview = await sendReadRequest((client) =>
      previewRetentionPolicy(client, site.id, values)
    );
    return feedback.requestConfirmation({
      title: 'Erase old details?',
      message: describeRetention(preview),
      confirmLabel: 'Save',
      isDestructive: true,
    });
  }

  const form = useEditForm({
    schema: retentionFormSchema,
    record: policy,
    fieldViews: FIELD_VIEWS,
    getFormValues,
    confirmSubmit: confirmPolicy,
    onSave: (edit) =>
      saveRecord(retentionPolicyCollection, (client) =>
        updateRetentionPolicy(client, site.id, edit)
      ),
    onSuccess: useSuccessHandler('Retention saved'),
  });

  return (
    <FormScreen title="Retention" form={form} submitLabel="Save retention">
      <AppText variant="secondary">
        {`Choose when ${site.name} erases old personal details. Leave a field empty to keep them. You see what will be erased before it is saved.`}
      </AppText>
      <SectionTitle title="Visitors’ details" />
      {renderDaysField('visitorRetentionDays')}
      <AppText variant="secondary">
        Names, contacts, companies and plates are erased. Anyone who is booked, on site or holding a
        pass is spared. Visit times, fees, watchlist entries and incidents stay.
      </AppText>
      <SectionTitle title="Selfies and positions" />
      {renderDaysField('selfieRetentionDays')}
      <AppText variant="secondary">Hours and flags, such as Outside zone, stay.</AppText>
    </FormScreen>
  );
}
