import { addDays } from '@gatebook/domain/dateRanges';
import { useFormContext, useWatch } from 'react-hook-form';

import { useSiteTime } from '../../hooks/useSiteTime';
import ChoiceChips from '../common/ChoiceChips';
import FormDateField from '../common/FormDateField';

const EXPIRY_LABELS = { never: 'No expiry', date: 'Until a date' };
const DEFAULT_DURATION_DAYS = 30;

export default function ExpiryFields() {
  const { setValue } = useFormContext();
  const { today } = useSiteTime();
  const lastDate = useWatch({ name: 'lastDate' });

  function selectExpiry(expiry) {
    const date = lastDate || addDays(today, DEFAULT_DURATION_DAYS);
    setValue('lastDate', expiry === 'date' ? date : '', {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <ChoiceChips
        label="Expiry"
        options={EXPIRY_LABELS}
        value={lastDate ? 'date' : 'never'}
        onChange={selectExpiry}
      />
      {Boolean(lastDate) && <FormDateField name="lastDate" label="Last day" />}
    </>
  );
}
