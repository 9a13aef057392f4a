import { updateVisitor } from '../../api/visitors';
import { visitorCollection } from '../../caching/visitorQueries';
import { useServerWrite } from '../../stores/useServerWrite';
import { pickChanges } from '../../utils/changes';
import FormScreen from '../common/FormScreen';
import { useSuccessHandler } from '../common/useSuccessHandler';
import { useValidatedForm } from '../common/useValidatedForm';
import VisitorFields from '../visitForms/VisitorFields';
import { visitorFormSchema } from '../visitForms/visitFormSchemas';
import { getVisitorFormValues } from '../visitForms/visitFormValues';

export default function EditVisitorScreen({ route }) {
  const { visitor } = route.params;
  const { saveRecord } = useServerWrite();
  const form = useValidatedForm({
    schema: visitorFormSchema,
    defaultValues: getVisitorFormValues(visitor),
    onSubmit: (values) =>
      saveRecord(visitorCollection, (client) =>
        updateVisitor(client, visitor.id, pickChanges(visitor, values.visitor))
      ),
    onSuccess: useSuccessHandler('Visitor saved'),
  });

  return (
    <FormScreen title="Edit visitor" form={form} submitLabel="Save visitor">
      <VisitorFields />
    </FormScreen>
  );
}
