import ExpiryFields from './ExpiryFields';
import { createEntryFormSchema, getEntryFormValues } from './watchlistEntryForm';
import {
  createWatchlistEntry,
  deleteWatchlistEntry,
  updateWatchlistEntry,
} from '../../api/watchlist';
import { watchlistEntryCollection } from '../../caching/watchlistQueries';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useRecordId } from '../../hooks/useRecordId';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import AppText from '../common/AppText';
import FormPlateField from '../common/FormPlateField';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import SectionTitle from '../common/SectionTitle';
import { EMAIL_INPUT, NAME_INPUT } from '../common/inputPresets';
import { useEditForm } from '../common/useEditForm';
import { useSuccessHandler } from '../common/useSuccessHandler';

const FIELD_VIEWS = {
  fullName: { label: 'Full name' },
  phone: { label: 'Phone' },
  email: { label: 'Email' },
  plate: { label: 'Plate' },
  reason: { label: 'Reason' },
};

/** Edits `route.params.entry`, or creates an entry when it is undefined. */
export default function WatchlistEntryScreen({ route }) {
  const entry = useLiveRecord(watchlistEntryCollection, route.params?.entry);
  const { site } = useSession();
  const siteTime = useSiteTime();
  const { saveRecord, deleteRecord } = useServerWrite();
  const id = useRecordId(entry?.id);
  const getFormValues = (record) => getEntryFormValues(record, siteTime);
  const formatLastDay = (expiresAt) => siteTime.formatDate(siteTime.getDate(expiresAt));

  const form = useEditForm({
    schema: createEntryFormSchema(getFormValues(entry).lastDate, siteTime),
    record: entry,
    fieldViews: { ...FIELD_VIEWS, expiresAt: { label: 'Last day', format: formatLastDay } },
    getFormValues,
    onCreate: (fields) =>
      saveRecord(watchlistEntryCollection, (client) =>
        createWatchlistEntry(client, { ...fields, id, siteId: site.id })
      ),
    onSave: (edit) =>
      saveRecord(watchlistEntryCollection, (client) => updateWatchlistEntry(client, id, edit)),
    onSuccess: useSuccessHandler('Entry saved'),
  });

  // IDENTITY_REQUIRED_MESSAGE is set on `fullName`, and any identity field resolves it.
  const clearIdentityError = () => form.methods.clearErrors('fullName');

  const deletion = {
    recordName: 'entry',
    confirmationMessage: 'It will no longer stop anyone. Its earlier matches stay on record.',
    onDelete: () =>
      deleteRecord(watchlistEntryCollection, id, (client) => deleteWatchlistEntry(client, id)),
  };

  return (
    <FormScreen
      title={entry ? 'Edit watchlist entry' : 'New watchlist entry'}
      form={form}
      submitLabel="Save entry"
      deletion={entry && deletion}>
      <SectionTitle title="Who to stop" />
      <AppText variant="secondary">Enter at least one. Any one of them can match.</AppText>
      <FormTextField name="fullName" label="Full name" nextField="phone" {...NAME_INPUT} />
      <FormTextField
        name="phone"
        label="Phone"
        inputMode="tel"
        nextField="email"
        onChange={clearIdentityError}
      />
      <FormTextField
        name="email"
        label="Email"
        nextField="plate"
        onChange={clearIdentityError}
        {...EMAIL_INPUT}
      />
      <FormPlateField name="plate" nextField="reason" onChange={clearIdentityError} />
      <SectionTitle title="Why and how long" />
      <FormTextField name="reason" label="Reason, shown to guards" isRequired />
      <ExpiryFields />
    </FormScreen>
  );
}
