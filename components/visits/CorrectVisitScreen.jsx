import { hasChanges, listChangedPaths } from '@gatebook/domain/edits';
import { calculateCorrectedFee } from '@gatebook/domain/visits';
import { useWatch } from 'react-hook-form';

import ParkingFeeCard from './ParkingFeeCard';
import {
  createCorrectionFormSchema,
  getCorrectedFields,
  getCorrectionFormValues,
} from './correctionForm';
import { formatFee, useParkingRules } from './parkingFee';
import { correctVisit } from '../../api/visits';
import { visitCollection } from '../../caching/visitQueries';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSiteTime } from '../../hooks/useSiteTime';
import { UserFacingError } from '../../utils/errors';
import { formatVehicle } from '../../utils/labels';
import FormDateTimeFields from '../common/FormDateTimeFields';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import RecordHeading from '../common/RecordHeading';
import { useEditForm } from '../common/useEditForm';
import { useSuccessHandler } from '../common/useSuccessHandler';
import VehicleFields from '../visitForms/VehicleFields';
import WatchlistEditNotice from '../watchlist/WatchlistEditNotice';

export default function CorrectVisitScreen({ route }) {
  const siteTime = useSiteTime();
  const { saveRecord } = useServerWrite();
  const parkingRules = useParkingRules();
  const visit = useLiveRecord(visitCollection, route.params.visit);
  const schema = createCorrectionFormSchema(visit, parkingRules, siteTime.timezone);

  function saveCorrection(edit, values) {
    // `edit` is also empty in a retry, once the form has followed its own committed correction.
    const fields = getCorrectedFields(visit, values, siteTime);
    if (!hasChanges(edit) && listChangedPaths(route.params.visit, fields).length === 0) {
      throw new UserFacingError('Nothing is changed. Correct a time, the vehicle or the fee.');
    }
    const correction = { ...edit, reason: values.reason };
    return saveRecord(visitCollection, (client) => correctVisit(client, visit.id, correction));
  }

  const form = useEditForm({
    record: visit,
    schema,
    fieldViews: {
      checkInAt: { label: 'Checked in', format: siteTime.formatTimestamp },
      checkOutAt: { label: 'Checked out', format: siteTime.formatTimestamp },
      vehicle: { label: 'Vehicle', format: formatVehicle },
      fixedFeeMinor: { label: 'Fee', format: (fee) => formatFee(fee, visit.parkingCurrency) },
    },
    getFormValues: (record) => getCorrectionFormValues(record, siteTime),
    getFields: (values) => getCorrectedFields(visit, values, siteTime),
    onSave: saveCorrection,
    onSuccess: useSuccessHandler('Visit corrected'),
  });

  // The fee's preview does not wait for the reason.
  const inputs = { ...useWatch({ control: form.methods.control }), reason: 'Preview' };
  const { data: values } = schema.safeParse(inputs);
  const fields = values && getCorrectedFields(visit, values, siteTime);

  return (
    <FormScreen
      title="Correct visit"
      form={form}
      footerContent={<WatchlistEditNotice visit={visit} />}
      submitLabel="Save correction">
      <RecordHeading
        title={visit.visitor.fullName}
        subtitle="The visit will show your name and reason."
      />
      <FormDateTimeFields
        dateName="checkInDate"
        dateLabel="Check-in date"
        timeName="checkInAt"
        timeLabel="Check-in time"
        nextField="checkOutAt"
      />
      <FormDateTimeFields
        dateName="checkOutDate"
        dateLabel="Check-out date"
        timeName="checkOutAt"
        timeLabel="Check-out time"
        nextField="reason"
      />
      <FormTextField name="reason" label="Reason" isRequired />
      <VehicleFields />
      <FormTextField
        name="fixedFeeMinor"
        label="Fee"
        placeholder="Leave empty to calculate it"
        inputMode="decimal"
      />
      {fields && (
        <ParkingFeeCard
          visit={{ ...visit, ...fields, ...calculateCorrectedFee(visit, fields, parkingRules) }}
        />
      )}
    </FormScreen>
  );
}
