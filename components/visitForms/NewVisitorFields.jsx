import { isVisitorQuery } from '@gatebook/domain/visitorSearch';
import { useWatch } from 'react-hook-form';

import SelectedVisitorBar from './SelectedVisitorBar';
import VisitorFields from './VisitorFields';
import VisitorSuggestions from './VisitorSuggestions';
import { NAME_FIELD, PHONE_FIELD, useReturningVisitor } from './returningVisitor';

/** The visitor fields of a new visit, which suggest existing visitors by name or phone number. */
export default function NewVisitorFields({ nextField }) {
  const { editedField, selectedVisitor, selectVisitor, clearSelection } = useReturningVisitor();
  const [fullName, phone] = useWatch({ name: [NAME_FIELD, PHONE_FIELD] });

  function renderSuggestions(fieldName, text) {
    if (selectedVisitor || fieldName !== editedField || !isVisitorQuery(text)) return null;
    return <VisitorSuggestions searchText={text.trim()} onSelect={selectVisitor} />;
  }

  return (
    <VisitorFields
      nextField={nextField}
      autoFocus={fullName === ''}
      belowName={
        selectedVisitor ? (
          <SelectedVisitorBar visitor={selectedVisitor} onClear={clearSelection} />
        ) : (
          renderSuggestions(NAME_FIELD, fullName)
        )
      }
      belowContact={renderSuggestions(PHONE_FIELD, phone)}
    />
  );
}
