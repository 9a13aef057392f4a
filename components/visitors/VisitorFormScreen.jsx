import { createVisitor, updateVisitor } from '../../api/visitors';
import { visitorCollection } from '../../caching/visitorQueries';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useRecordId } from '../../hooks/useRecordId';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import FormScreen from '../common/FormScreen';
import { useEditForm } from '../common/useEditForm';
import { useSuccessHandler } from '../common/useSuccessHandler';
import VisitorFields from '../visitForms/VisitorFields';
import { visitorFormSchema } from '../visitForms/visitFormSchemas';
import { getVisitorFormValues } from '../visitForms/visitFormValues';
import WatchlistEditNotice from '../watchlist/WatchlistEditNotice';

const FIELD_VIEWS = {
  fullName: { label: 'Name' },
  phone: { label: 'Phone' },
  email: { label: 'Email' },
  company: { label: 'Company' },
};

/** Edits `route.params.visitor`, or creates a visitor when it is undefined. */
export default function VisitorFormScreen({ route }) {
  const visitor = useLiveRecord(visitorCollection, route.params?.visitor);
  const id = useRecordId(visitor?.id);
  const { site } = useSession();
  const { saveRecord } = useServerWrite();

  const form = useEditForm({
    schema: visitorFormSchema,
    record: visitor,
    fieldViews: FIELD_VIEWS,
    getFormValues: getVisitorFormValues,
    getFields: (values) => values.visitor,
    onCreate: (fields) =>
      saveRecord(visitorCollection, (client) =>
        createVisitor(client, { ...fields, id, siteId: site.id })
      ),
    onSave: (edit) => saveRecord(visitorCollection, (client) => updateVisitor(client, id, edit)),
    onSuccess: useSuccessHandler('Visitor saved'),
  });

  return (
    <FormScreen
      title={visitor ? 'Edit visitor' : 'New visitor'}
      form={form}
      footerContent={visitor && <WatchlistEditNotice visit={{ visitor }} />}
      submitLabel="Save visitor">
      <VisitorFields autoFocus={!visitor} />
    </FormScreen>
  );
}
