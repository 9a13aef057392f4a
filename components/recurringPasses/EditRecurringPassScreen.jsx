import { ALL_WEEKDAYS, formatWeekdays } from '@gatebook/domain/weeklyWindows';

import ValidityFields from './ValidityFields';
import { editPassFormSchema, getPassFormValues } from './passForm';
import { recurringPassCollection } from '../../caching/recurringPassQueries';
import { useActionSubmitter } from '../../hooks/useActionSubmitter';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useSiteTime } from '../../hooks/useSiteTime';
import { buildUpdatePassAction } from '../../offline/recurringPassActions';
import { formatVehicle } from '../../utils/labels';
import FormScreen from '../common/FormScreen';
import RecordHeading from '../common/RecordHeading';
import { useEditForm } from '../common/useEditForm';
import { useSuccessHandler } from '../common/useSuccessHandler';
import VehicleFields from '../visitForms/VehicleFields';
import VisitDetailFields from '../visitForms/VisitDetailFields';

const FIELD_VIEWS = {
  hostName: { label: 'Host', linkedPaths: ['hostId'] },
  purpose: { label: 'Purpose' },
  destination: { label: 'Destination' },
  vehicle: { label: 'Vehicle', format: formatVehicle },
  weekdays: { label: 'Days', format: formatWeekdays, nullText: formatWeekdays(ALL_WEEKDAYS) },
  groupName: { label: 'Group' },
  gateNote: { label: 'Note for the gate' },
};

export default function EditRecurringPassScreen({ route }) {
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
    onSave: (edit) => submitAction(buildUpdatePassAction(pass, edit)),
    onSuccess: useSuccessHandler('Pass saved'),
  });

  return (
    <FormScreen title="Edit pass" form={form} submitLabel="Save pass">
      <RecordHeading title={pass.visitor.fullName} subtitle={pass.visitor.company} />
      <ValidityFields />
      <VisitDetailFields />
      <VehicleFields />
    </FormScreen>
  );
}
