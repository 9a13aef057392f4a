import { useRef } from 'react';

import ValidityFields from './ValidityFields';
import { buildGroupTemplate, createNewPassFormSchema, getNewPassFormValues } from './passForm';
import { useStores } from '../../contexts/storesContext';
import { useSiteTime } from '../../hooks/useSiteTime';
import { buildCreatePassAction } from '../../offline/recurringPassActions';
import ActionButton from '../common/ActionButton';
import FormScreen from '../common/FormScreen';
import { useValidatedForm } from '../common/useValidatedForm';
import VisitFields from '../visitForms/VisitFields';
import { addSelectedVisitor } from '../visitForms/returningVisitor';
import { useNewVisit } from '../visitForms/useNewVisit';

/** `route.params.template` is a pass whose fields prefill the form. */
export default function NewRecurringPassScreen({ navigation, route }) {
  const { feedback } = useStores();
  const { today } = useSiteTime();
  const {
    initialVisit: correctedPass,
    visitId: passId,
    createVisit: createPass,
  } = useNewVisit(buildCreatePassAction);
  const template = route.params?.template;
  const formValues = getNewPassFormValues(correctedPass ?? template, today);
  const hasNextPersonRef = useRef(false);

  const form = useValidatedForm({
    schema: createNewPassFormSchema(today),
    defaultValues: template?.visitor.id
      ? addSelectedVisitor(formValues, template.visitor)
      : formValues,
    onSubmit: savePass,
    onSuccess: openNextScreen,
  });

  async function savePass(values) {
    const hasNextPerson = hasNextPersonRef.current;
    const actionResult = await createPass(values);
    feedback.showSuccessMessage(`Pass saved for ${values.visitor.fullName}`, actionResult);
    return { hasNextPerson };
  }

  function openNextScreen({ hasNextPerson }, pass) {
    if (hasNextPerson)
      navigation.replace('NewRecurringPass', { template: buildGroupTemplate(pass) });
    else if (pass.groupName) navigation.popTo('PassGroup', { groupName: pass.groupName });
    else navigation.popTo('RecurringPassDetail', { passId });
  }

  async function submitAndAddPerson() {
    hasNextPersonRef.current = true;
    await form.submitForm();
    hasNextPersonRef.current = false;
  }

  return (
    <FormScreen
      title="New multi-day pass"
      form={form}
      submitLabel="Save pass"
      footerAction={
        <ActionButton
          label="Save, add next"
          variant="secondary"
          disabled={form.isSubmitting}
          onPress={submitAndAddPerson}
        />
      }>
      <VisitFields />
      <ValidityFields />
    </FormScreen>
  );
}
