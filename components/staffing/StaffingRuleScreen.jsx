import { createStaffingRuleShape, UNDERSTAFFED_GRACE_MIN } from '@gatebook/domain/staffing';
import { ALL_WEEKDAYS } from '@gatebook/domain/weeklyWindows';
import { z } from 'zod';

import * as rulesApi from '../../api/staffingRules';
import { staffingRuleCollection } from '../../caching/staffingRuleQueries';
import { usePolledRecord } from '../../hooks/usePolledRecord';
import { useRecordId } from '../../hooks/useRecordId';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import AppText from '../common/AppText';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import WeeklyWindowFields from '../common/WeeklyWindowFields';
import { useEditForm } from '../common/useEditForm';
import { useSuccessHandler } from '../common/useSuccessHandler';
import { WEEKLY_WINDOW_FIELD_VIEWS, weeklyWindowFormShape } from '../common/weeklyWindowForm';

const ruleFormSchema = z.object({
  ...weeklyWindowFormShape,
  guardCount: z.preprocess(Number, createStaffingRuleShape(z).guardCount),
});

const FIELD_VIEWS = { ...WEEKLY_WINDOW_FIELD_VIEWS, guardCount: { label: 'Guards needed' } };

function getFormValues({ weekdays = ALL_WEEKDAYS, startTime = '', endTime = '', guardCount = 1 }) {
  return { weekdays, startTime, endTime, guardCount: String(guardCount) };
}

/** Edits `route.params.rule`, or creates a rule without one. */
export default function StaffingRuleScreen({ route }) {
  const rule = usePolledRecord(
    staffingRuleCollection,
    route.params?.rule,
    rulesApi.getStaffingRule
  );
  const { site } = useSession();
  const { saveRecord, deleteRecord } = useServerWrite();
  const id = useRecordId(rule?.id);

  const form = useEditForm({
    schema: ruleFormSchema,
    record: rule,
    fieldViews: FIELD_VIEWS,
    getFormValues,
    onCreate: (fields) =>
      saveRecord(staffingRuleCollection, (client) =>
        rulesApi.createStaffingRule(client, { ...fields, id, siteId: site.id })
      ),
    onSave: (edit) =>
      saveRecord(staffingRuleCollection, (client) => rulesApi.updateStaffingRule(client, id, edit)),
    onSuccess: useSuccessHandler('Rule saved'),
  });

  const deletion = {
    recordName: 'rule',
    confirmationMessage: 'It stops applying now. Earlier days keep it.',
    onDelete: () =>
      deleteRecord(staffingRuleCollection, id, (client) => rulesApi.deleteStaffingRule(client, id)),
  };

  return (
    <FormScreen
      title={rule ? 'Edit staffing rule' : 'New staffing rule'}
      form={form}
      submitLabel="Save rule"
      deletion={rule && deletion}>
      <WeeklyWindowFields nextField="guardCount" />
      <FormTextField name="guardCount" label="Guards needed" isRequired inputMode="numeric" />
      <AppText variant="secondary">
        {`Supervisors get a silent alert after ${UNDERSTAFFED_GRACE_MIN} minutes with fewer people clocked in. For a whole day, enter the same time twice. Where rules overlap, the highest number applies.`}
      </AppText>
    </FormScreen>
  );
}
