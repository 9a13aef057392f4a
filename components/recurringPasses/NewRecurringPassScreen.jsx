import ValidityFields from './ValidityFields';
import { findNameListError } from './nameList';
import { buildGroupTemplate, createNewPassFormSchema, getNewPassFormValues } from './passForm';
import { listMemberNames } from './passGroups';
import { usePassGroups } from './useRecurringPasses';
import { useServices, useStores } from '../../contexts/storesContext';
import { useSiteTime } from '../../hooks/useSiteTime';
import { buildCreatePassAction } from '../../offline/recurringPassActions';
import { UserFacingError } from '../../utils/errors';
import FormScreen from '../common/FormScreen';
import { useValidatedForm } from '../common/useValidatedForm';
import VisitFields from '../visitForms/VisitFields';
import { addSelectedVisitor } from '../visitForms/returningVisitor';
import { useNewVisit } from '../visitForms/useNewVisit';

/** `route.params.template` is a pass whose fields prefill the form. */
export default function NewRecurringPassScreen({ navigation, route }) {
  const { feedback, outbox } = useStores();
  const { createId } = useServices();
  const { today } = useSiteTime();
  const { items: groups } = usePassGroups();
  const {
    initialVisit: correctedPass,
    visitId: passId,
    createVisit: createPass,
  } = useNewVisit(buildCreatePassAction);
  const template = route.params?.template;
  const formValues = getNewPassFormValues(correctedPass ?? template, today);

  const form = useValidatedForm({
    schema: createNewPassFormSchema(today),
    defaultValues: template?.visitor.id
      ? addSelectedVisitor(formValues, template.visitor)
      : formValues,
    onSubmit: savePasses,
    onSuccess(_result, { groupName }) {
      if (groupName) navigation.popTo('PassGroup', { groupName });
      else navigation.popTo('RecurringPassDetail', { passId });
    },
  });

  function validateOtherNames(pass, otherNames) {
    if (!pass.groupName) {
      throw new UserFacingError('Enter a name for the group', { field: 'groupName' });
    }
    const memberNames = [pass.visitor.fullName, ...listMemberNames(groups, pass)];
    const message = findNameListError(otherNames, memberNames);
    if (message) throw new UserFacingError(message, { field: 'otherNames' });
  }

  function buildMemberPassAction(pass, fullName) {
    const { selectedVisitor, visitor, ...fields } = buildGroupTemplate(pass);
    const body = { ...fields, visitor: { ...visitor, id: createId(), fullName } };
    return buildCreatePassAction(createId(), body);
  }

  async function savePasses({ otherNames, ...pass }) {
    const hasOtherNames = otherNames.length > 0;
    if (hasOtherNames) validateOtherNames(pass, otherNames);
    const actionResult = await createPass(pass);
    await outbox.enqueueActions(otherNames.map((name) => buildMemberPassAction(pass, name)));
    const message = hasOtherNames
      ? `${otherNames.length + 1} passes saved`
      : `Pass saved for ${pass.visitor.fullName}`;
    feedback.showSuccessMessage(message, actionResult);
  }

  return (
    <FormScreen title="New multi-day pass" form={form} submitLabel="Save pass">
      <VisitFields />
      <ValidityFields hasOtherNames />
    </FormScreen>
  );
}
