import { IMPORT_FIELD_LABELS } from '@gatebook/domain/imports';

import DateOrderChips from './DateOrderChips';
import SheetField from './SheetField';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ChoiceChips from '../common/ChoiceChips';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';

const MERIDIEM_LABELS = { am: 'Early morning (am)', pm: 'Afternoon (pm)' };
const MAX_LISTED_COLUMN_COUNT = 5;

function formatColumnNames(names) {
  const listedNames = names.slice(0, MAX_LISTED_COLUMN_COUNT).join(', ');
  const otherCount = names.length - MAX_LISTED_COLUMN_COUNT;
  return otherCount > 0 ? `${listedNames} and ${otherCount} more` : listedNames;
}

function describeColumns(ignoredColumns, defaults = {}) {
  const lines = Object.entries(defaults).map(
    ([field, text]) => `${IMPORT_FIELD_LABELS[field]} for all rows: ${text}`
  );
  if (ignoredColumns.length > 0)
    lines.push(`Columns left out: ${formatColumnNames(ignoredColumns)}`);
  return lines.join('\n') || 'Every column is used';
}

/**
 * Shows how the file was read, and reloads the preview after a change.
 *
 * @param {object} props.fileImport The result of useFileImport.
 */
export default function PreviewOptions({ fileImport }) {
  const { result, options, reloadPreview } = fileImport;
  return (
    <>
      <SheetField mapping={result.mapping} onChange={fileImport.selectSheet} />
      <Panel>
        <MenuRow
          title="Choose columns"
          hint={describeColumns(result.ignoredColumns, options.defaults)}
          icon="grid-outline"
          onPress={fileImport.openColumnForm}
        />
      </Panel>
      {result.dateOrder && (
        <DateOrderChips
          value={result.dateOrder}
          onChange={(dateOrder) => reloadPreview({ dateOrder })}
        />
      )}
      {result.ambiguousTime && (
        <Card>
          <AppText variant="title">When are times such as {result.ambiguousTime}?</AppText>
          <ChoiceChips
            label="Time of day"
            options={MERIDIEM_LABELS}
            value={options.meridiem}
            onChange={(meridiem) => reloadPreview({ meridiem })}
          />
        </Card>
      )}
    </>
  );
}
