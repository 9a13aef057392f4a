import { useMemo } from 'react';

import ImportRowCard from './ImportRowCard';
import PasswordNotice from './PasswordNotice';
import PasswordResetOffer from './PasswordResetOffer';
import PreviewOptions from './PreviewOptions';
import UndoImportButton from './UndoImportButton';
import { formatRecordCount } from './importKinds';
import { useSiteTime } from '../../hooks/useSiteTime';
import { formatCount, joinParts } from '../../utils/text';
import Notice from '../common/Notice';
import RecordHeading from '../common/RecordHeading';
import RecordList from '../common/RecordList';

const GROUP_ORDER = ['invalid', 'warning', 'new', 'duplicate'];
const PASSWORD_GROUP_ORDER = ['warning', 'new', 'invalid', 'duplicate'];

function getRowGroup({ status, message }) {
  return status === 'new' && message ? 'warning' : status;
}

function listItems(rows, recordKey) {
  const items = rows.map((row, index) => ({ ...row, id: index, record: row[recordKey] }));
  const hasPasswords = items.some((item) => item.record?.temporaryPassword);
  const groups = hasPasswords ? PASSWORD_GROUP_ORDER : GROUP_ORDER;
  return groups.flatMap((group) => items.filter((item) => getRowGroup(item) === group));
}

/**
 * Lists the rows of a dry run or a saved import, with those that need attention first.
 *
 * @param {import('./importKinds').ImportKind} props.kind
 * @param {object} props.fileImport The result of useFileImport.
 */
export default function ImportResult({ kind, fileImport }) {
  const { file, result, isSaved } = fileImport;
  const { importId, newCount, duplicateCount, invalidCount, rows } = result;
  const siteTime = useSiteTime();
  const items = useMemo(() => listItems(rows, kind.recordKey), [rows, kind.recordKey]);
  const newRecords = items.filter((item) => item.status === 'new').map((item) => item.record);
  const warningCount = items.filter((item) => getRowGroup(item) === 'warning').length;
  const warning = kind.getWarning?.(newRecords, siteTime);

  const header = (
    <>
      <RecordHeading
        title={file.name}
        subtitle={joinParts(
          `${newCount} new`,
          duplicateCount > 0 && formatCount(duplicateCount, 'duplicate'),
          invalidCount > 0 && formatCount(invalidCount, 'problem')
        )}
      />
      {isSaved && <Notice tone="green" text={`${formatRecordCount(kind, newCount)} imported`} />}
      {isSaved && kind.hasPasswords && newCount > 0 && <PasswordNotice accounts={newRecords} />}
      {kind.hasPasswords && <PasswordResetOffer fileImport={fileImport} />}
      {importId && <UndoImportButton importId={importId} onUndone={fileImport.clearFile} />}
      {!isSaved && <PreviewOptions fileImport={fileImport} />}
      {!isSaved && warning && <Notice text={warning} />}
      {!isSaved && warningCount > 0 && (
        <Notice
          text={`${formatCount(warningCount, 'new row has', 'new rows have')} a warning to check first`}
        />
      )}
      {invalidCount > 0 && (
        <Notice text="Rows with a problem are left out. Correct them and import the file again: nothing is added twice." />
      )}
    </>
  );

  return (
    <RecordList
      result={{ items }}
      header={header}
      renderRecord={(row) => <ImportRowCard kind={kind} row={row} isSaved={isSaved} />}
    />
  );
}
