import { createVisitor, updateVisitor } from '../../api/visitors';
import { visitorCollection } from '../../caching/visitorQueries';
import { useRecordId } from '../../hooks/useRecordId';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import { pickChanges } from '../../utils/changes';
import FormScreen from '../common/FormScreen';
import { useSuccessHandler } from '../common/useSuccessHandler';
import { useValidatedForm } from '../common/useValidatedForm';
import VisitorFields from '../visitForms/VisitorFields';
import { visitorFormSchema } from '../visitForms/visitFormSchemas';
import { getVisitorFormValues } from '../visitForms/visitFormValues';

/** Edits `route.params.visitor`, or creates a visitor when it is undefined. */
export default function VisitorFormScreen({ route }) {
  const visitor = route.params?.visitor;
  const id = useRecordId(visitor?.id);
  const { site } = useSession();
  const { saveRecord } = useServerWrite();

  const form = useValidatedForm({
    schema: visitorFormSchema,
    defaultValues: getVisitorFormValues(visitor),
    onSubmit: (values) =>
      saveRecord(visitorCollection, (client) =>
        visitor
          ? updateVisitor(client, id, pickChanges(visitor, values.visitor))
          : createVisitor(client, { ...values.visitor, id, siteId: site.id })
      ),
    onSuccess: useSuccessHandler('Visitor saved'),
  });

  return (
    <FormScreen
      title={visitor ? 'Edit visitor' : 'New visitor'}
      form={form}
      submitLabel="Save visitor">
      <VisitorFields autoFocus={!visitor} />
    </FormScreen>
  );
}
