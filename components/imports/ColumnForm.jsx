import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import ColumnField from './ColumnField';
import SheetField from './SheetField';
import { columnFormSchema, getColumnFormValues } from './columnFormValues';
import { UserFacingError } from '../../utils/errors';
import { joinParts } from '../../utils/text';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import DetailPanel from '../common/DetailPanel';
import FormScreen from '../common/FormScreen';
import Notice from '../common/Notice';
import SectionTitle from '../common/SectionTitle';
import { useValidatedForm } from '../common/useValidatedForm';

/**
 * Lets the user give each field a column of the file, or one value for all rows.
 *
 * @param {object} props.fileImport The result of useFileImport.
 */
export default function ColumnForm({ fileImport }) {
  const { mapping, options, error } = fileImport;
  const { headers, missingFields, ambiguousFields } = mapping;
  const defaultValues = getColumnFormValues(mapping, options.defaults);
  const form = useValidatedForm({
    schema: columnFormSchema,
    defaultValues,
    onSubmit: submitChoice,
  });
  const usedSources = Object.values(useWatch({ control: form.methods.control, name: 'sources' }));
  const [showsAllFields, setShowsAllFields] = useState(false);

  // The groups follow the initial values, so that no field moves when it is changed.
  const unresolvedFields = [...new Set([...missingFields, ...ambiguousFields])];
  const resolvedFields = Object.keys(mapping.columns).filter(
    (field) => !unresolvedFields.includes(field)
  );
  const usedFields = resolvedFields.filter((field) => defaultValues.sources[field]);
  const unusedFields = resolvedFields.filter((field) => !defaultValues.sources[field]);
  const unusedSamples = headers
    .filter(({ name, samples }) => !usedSources.includes(name) && samples.length > 0)
    .map(({ name, samples }) => [name, joinParts(...samples)]);

  async function submitChoice(choice) {
    try {
      await fileImport.applyColumnChoice(choice);
    } catch (choiceError) {
      const [field] = choiceError.mapping?.missingFields ?? [];
      if (!field) throw choiceError;
      throw new UserFacingError('Choose a column, or one value for all rows', {
        field: `sources.${field}`,
      });
    }
  }

  function renderField(name) {
    return (
      <ColumnField
        key={name}
        name={name}
        headers={headers}
        isRequired={missingFields.includes(name)}
      />
    );
  }

  return (
    <FormScreen
      title="Choose columns"
      form={form}
      submitLabel="Preview"
      footerAction={
        <ActionButton
          label="Cancel"
          variant="secondary"
          disabled={form.isSubmitting}
          onPress={fileImport.closeColumnForm}
        />
      }>
      <AppText variant="secondary">
        Choose a column for each detail, or type one value for all rows. This device remembers it
        for files with the same headers.
      </AppText>
      <SheetField mapping={mapping} onChange={fileImport.selectSheet} />
      {ambiguousFields.length > 0 && <Notice text={error.message} />}
      {unresolvedFields.map(renderField)}
      {unusedSamples.length > 0 && <SectionTitle title="Columns left out" />}
      <DetailPanel rows={Object.fromEntries(unusedSamples)} />
      {usedFields.length > 0 && <SectionTitle title="Already matched" />}
      {usedFields.map(renderField)}
      <SectionTitle
        title="Other details"
        action={
          showsAllFields ? undefined : { label: 'Show', onPress: () => setShowsAllFields(true) }
        }
      />
      {showsAllFields && unusedFields.map(renderField)}
    </FormScreen>
  );
}
