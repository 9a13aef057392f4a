import { buildEdit, hasChanges, listChangedPaths, pickFields } from '@gatebook/domain/edits';
import { hasOrderedDates, PASS_DATE_ORDER_MESSAGE } from '@gatebook/domain/recurringPasses';

import ValidityFields from './ValidityFields';
import { editGroupFormSchema, getPassFormValues } from './passForm';
import { formatPassCount } from './passText';
import { useStores } from '../../contexts/storesContext';
import { useActionBatch } from '../../hooks/useActionBatch';
import { buildUpdatePassAction } from '../../offline/recurringPassActions';
import { UserFacingError } from '../../utils/errors';
import FormScreen from '../common/FormScreen';
import Notice from '../common/Notice';
import { useValidatedForm } from '../common/useValidatedForm';
import VisitDetailFields from '../visitForms/VisitDetailFields';

const HOST_PATHS = ['hostName', 'hostId'];

/** Shows the first of `route.params.passes`, and saves each changed field on all of them. */
export default function EditPassGroupScreen({ navigation, route }) {
  const { passes } = route.params;
  const { feedback } = useStores();
  const submitActions = useActionBatch();
  const defaultValues = getPassFormValues(passes[0]);

  const form = useValidatedForm({
    schema: editGroupFormSchema,
    defaultValues,
    onSubmit: savePasses,
    onSuccess(actionResult, { groupName }) {
      feedback.showSuccessMessage('Group saved', actionResult);
      if (groupName) navigation.popTo('PassGroup', { groupName });
      else navigation.popToTop();
    },
  });

  function savePasses(fields) {
    const paths = listChangedPaths(editGroupFormSchema.parse(defaultValues), fields);
    const hasNewHost = paths.some((path) => HOST_PATHS.includes(path));
    const changes = pickFields(fields, hasNewHost ? [...paths, ...HOST_PATHS] : paths);
    const invalidPass = passes.find((pass) => !hasOrderedDates({ ...pass, ...changes }));
    if (invalidPass) {
      const message = `${invalidPass.visitor.fullName}: ${PASS_DATE_ORDER_MESSAGE}`;
      throw new UserFacingError(message, { field: 'lastDate' });
    }
    const actionInputs = passes.map((pass) =>
      buildUpdatePassAction(pass, buildEdit(pass, changes))
    );
    return submitActions(actionInputs.filter(({ payload }) => hasChanges(payload.body)));
  }

  return (
    <FormScreen title="Edit group" form={form} submitLabel="Save group">
      <Notice
        tone="grey"
        text={`Only what you change is saved, on ${formatPassCount(passes.length)}`}
      />
      <ValidityFields />
      <VisitDetailFields />
    </FormScreen>
  );
}
