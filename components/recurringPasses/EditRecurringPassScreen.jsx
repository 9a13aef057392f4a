import { isSamePersonName } from '@gatebook/domain/personNames';
import { ALL_WEEKDAYS, formatWeekdays } from '@gatebook/domain/weeklyWindows';

import ValidityFields from './ValidityFields';
import { editPassFormSchema, getPassFormValues } from './passForm';
import { recurringPassCollection } from '../../caching/recurringPassQueries';
import { useStores } from '../../contexts/storesContext';
import { useActionSubmitter } from '../../hooks/useActionSubmitter';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useSiteTime } from '../../hooks/useSiteTime';
import { buildUpdatePassAction } from '../../offline/recurringPassActions';
import FormScreen from '../common/FormScreen';
import { useEditForm } from '../common/useEditForm';
import { useSuccessHandler } from '../common/useSuccessHandler';
import VisitFields from '../visitForms/VisitFields';
import { VISIT_FIELD_VIEWS } from '../visitForms/visitFieldViews';

const FIELD_VIEWS = {
  ...VISIT_FIELD_VIEWS,
  weekdays: { label: 'Days', format: formatWeekdays, nullText: formatWeekdays(ALL_WEEKDAYS) },
  arrivalTime: { label: 'Arrival time' },
  groupName: { label: 'Group' },
};

export default function EditRecurringPassScreen({ route }) {
  const { feedback } = useStores();
  const { formatDate } = useSiteTime();
  const { correctedAction, submitAction } = useActionSubmitter();
  const { pass: initialPass } = correctedAction?.payload ?? route.params;
  const pass = useLiveRecord(recurringPassCollection, initialPass);

  const form = useEditForm({
    record: pass,
    initialRecord: initialPass,
    correctedAction,
    schema: editPassFormSchema,
    fieldViews: {
      ...FIELD_VIEWS,
      firstDate: { label: 'First day', format: formatDate },
      lastDate: { label: 'Last day', format: formatDate },
    },
    getFormValues: getPassFormValues,
    confirmSubmit: confirmRename,
    onSave: (edit) => submitAction(buildUpdatePassAction(pass, edit)),
    onSuccess: useSuccessHandler('Pass saved'),
  });

  function confirmRename({ visitor }, seenPass) {
    const oldName = seenPass.visitor.fullName;
    if (isSamePersonName(oldName, visitor.fullName)) return true;
    return feedback.requestConfirmation({
      title: `Is ${visitor.fullName} the same person?`,
      message: `A correction renames ${oldName} on all their visits. A different person needs a new pass.`,
      confirmLabel: 'Correct the name',
    });
  }

  return (
    <FormScreen title="Edit pass" form={form} submitLabel="Save pass">
      <VisitFields visitorState="existing" />
      <ValidityFields />
    </FormScreen>
  );
}
