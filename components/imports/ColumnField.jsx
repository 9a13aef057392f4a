import { IMPORT_FIELD_LABELS } from '@gatebook/domain/imports';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { DEFAULT_SOURCE, NO_SOURCE } from './columnFormValues';
import { useSiteTime } from '../../hooks/useSiteTime';
import { joinParts } from '../../utils/text';
import BottomSheet from '../common/BottomSheet';
import FormTextField from '../common/FormTextField';
import RadioCard from '../common/RadioCard';
import SelectField from '../common/SelectField';

const SOURCE_LABELS = { [DEFAULT_SOURCE]: 'One value for all rows', [NO_SOURCE]: 'Skip' };

function getExample(name, today) {
  if (/date$/i.test(name)) return today;
  return { time: '14:30', arrivalTime: '07:30', weekdays: 'Mon-Fri' }[name];
}

/**
 * Selects the source of the import field `name`: one of `headers`, a typed value, or none.
 *
 * @param {{name: string, samples: string[]}[]} props.headers
 */
export default function ColumnField({ name, headers, isRequired }) {
  const { today } = useSiteTime();
  const { field, fieldState } = useController({ name: `sources.${name}` });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = IMPORT_FIELD_LABELS[name];

  function describeSource() {
    const header = headers.find((candidate) => candidate.name === field.value);
    if (header) return joinParts(header.name, header.samples[0]);
    return isRequired && field.value === NO_SOURCE ? 'Choose a column' : SOURCE_LABELS[field.value];
  }

  function renderOption(source, optionLabel, text) {
    function selectSource() {
      setIsSheetOpen(false);
      field.onChange(source);
    }
    return (
      <RadioCard
        key={source}
        label={optionLabel}
        text={text}
        isSelected={source === field.value}
        onPress={selectSource}
      />
    );
  }

  return (
    <>
      <SelectField
        label={label}
        value={describeSource()}
        isRequired={isRequired}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      {field.value === DEFAULT_SOURCE && (
        <FormTextField
          name={`defaults.${name}`}
          label={`${label} for all rows`}
          placeholder={getExample(name, today)}
          isRequired
        />
      )}
      {isSheetOpen && (
        <BottomSheet title={label} onClose={() => setIsSheetOpen(false)}>
          {renderOption(DEFAULT_SOURCE, 'Not in the file', SOURCE_LABELS[DEFAULT_SOURCE])}
          {headers.map((header) =>
            renderOption(header.name, header.name, joinParts(...header.samples) || 'Empty')
          )}
          {renderOption(NO_SOURCE, 'No column', SOURCE_LABELS[NO_SOURCE])}
        </BottomSheet>
      )}
    </>
  );
}
