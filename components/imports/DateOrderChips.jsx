import ChoiceChips from '../common/ChoiceChips';

const DATE_ORDER_LABELS = { dmy: 'Day first', mdy: 'Month first' };

export default function DateOrderChips({ value, onChange }) {
  return (
    <ChoiceChips label="Date order" options={DATE_ORDER_LABELS} value={value} onChange={onChange} />
  );
}
