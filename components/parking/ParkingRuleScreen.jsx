import { VEHICLE_TYPE_LABELS } from '@gatebook/domain/vehicles';

import FeePreview from './FeePreview';
import { getParkingRuleFormValues, parkingRuleFormSchema } from './parkingRuleForm';
import { createParkingRule, deleteParkingRule, updateParkingRule } from '../../api/parkingRules';
import { parkingRuleCollection } from '../../caching/parkingRuleQueries';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useRecordId } from '../../hooks/useRecordId';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import { formatMoney } from '../../utils/money';
import { joinParts } from '../../utils/text';
import FieldRow from '../common/FieldRow';
import FormPickerField from '../common/FormPickerField';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import SectionTitle from '../common/SectionTitle';
import { CODE_INPUT } from '../common/inputPresets';
import { useEditForm } from '../common/useEditForm';
import { useSuccessHandler } from '../common/useSuccessHandler';

function formatPrice(currency, { ratePerHourMinor, dailyCapMinor }) {
  return joinParts(
    `${formatMoney(ratePerHourMinor, currency)} an hour`,
    dailyCapMinor === null ? 'no daily cap' : `daily cap ${formatMoney(dailyCapMinor, currency)}`
  );
}

const FIELD_VIEWS = {
  vehicleType: { label: 'Vehicle type', format: (type) => VEHICLE_TYPE_LABELS[type] },
  graceMinutes: { label: 'Grace minutes' },
  currency: {
    label: 'Price',
    format: formatPrice,
    linkedPaths: ['ratePerHourMinor', 'dailyCapMinor'],
    isUnit: true,
  },
};

/** Edits `route.params.rule`, or creates it when it has no ID. */
export default function ParkingRuleScreen({ route }) {
  const rule = useLiveRecord(parkingRuleCollection, route.params.rule);
  const { site } = useSession();
  const { saveRecord, deleteRecord } = useServerWrite();
  const id = useRecordId(rule.id);

  const form = useEditForm({
    schema: parkingRuleFormSchema,
    record: rule,
    fieldViews: FIELD_VIEWS,
    getFormValues: getParkingRuleFormValues,
    onCreate: (fields) =>
      saveRecord(parkingRuleCollection, (client) =>
        createParkingRule(client, { ...fields, id, siteId: site.id })
      ),
    onSave: (edit) =>
      saveRecord(parkingRuleCollection, (client) => updateParkingRule(client, id, edit)),
    onSuccess: useSuccessHandler('Rule saved'),
  });

  const deletion = {
    recordName: 'rule',
    confirmationMessage:
      'Parking becomes free for this vehicle type. Completed visits keep their fees.',
    onDelete: () =>
      deleteRecord(parkingRuleCollection, id, (client) => deleteParkingRule(client, id)),
  };

  return (
    <FormScreen
      title={rule.id ? 'Edit parking rule' : 'New parking rule'}
      form={form}
      submitLabel="Save rule"
      deletion={rule.id && deletion}>
      <FormPickerField
        name="vehicleType"
        label="Vehicle type"
        isRequired
        options={VEHICLE_TYPE_LABELS}
      />
      <FieldRow>
        <FormTextField
          name="currency"
          label="Currency code"
          isRequired
          placeholder="Such as USD"
          maxLength={3}
          nextField="graceMinutes"
          {...CODE_INPUT}
        />
        <FormTextField
          name="graceMinutes"
          label="Grace minutes"
          isRequired
          inputMode="numeric"
          nextField="ratePerHourMinor"
        />
      </FieldRow>
      <FieldRow>
        <FormTextField
          name="ratePerHourMinor"
          label="Rate per hour"
          isRequired
          inputMode="decimal"
          nextField="dailyCapMinor"
        />
        <FormTextField name="dailyCapMinor" label="Daily cap" inputMode="decimal" />
      </FieldRow>
      <SectionTitle title="Example fees" />
      <FeePreview />
    </FormScreen>
  );
}
