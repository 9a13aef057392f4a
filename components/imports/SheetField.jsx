import ChoiceField from '../common/ChoiceField';

/** Renders nothing unless the workbook has several sheets. */
export default function SheetField({ mapping: { sheetName, sheetNames }, onChange }) {
  if (sheetNames.length < 2) return null;
  return (
    <ChoiceField
      label={`Sheet (one of ${sheetNames.length} is imported)`}
      options={Object.fromEntries(sheetNames.map((name) => [name, name]))}
      value={sheetName}
      onChange={onChange}
    />
  );
}
