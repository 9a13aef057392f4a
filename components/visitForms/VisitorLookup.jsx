import { isVisitorQuery } from '@gatebook/domain/visitorSearch';
import { useWatch } from 'react-hook-form';

import VisitorSuggestions from './VisitorSuggestions';
import { NAME_FIELD, PLATE_FIELD, useIsEditedField, useVisitorSelector } from './returningVisitor';

// A letter and a digit, which few names have.
const PLATE_TEXT_PATTERN = /^(?=.*\p{L}).*\p{Nd}/u;

/**
 * Suggests the visitors who match the field `fieldName`, while the user is typing in it.
 *
 * @param {boolean} [props.isPrefilled] Also suggests before the first input.
 * @param {(visit: object) => void} [props.onOpenVisit]
 */
export default function VisitorLookup({ fieldName, isPrefilled = false, onOpenVisit }) {
  const selectVisitor = useVisitorSelector();
  const isEdited = useIsEditedField(fieldName, isPrefilled);
  const [text, selectedVisitor] = useWatch({ name: [fieldName, 'selectedVisitor'] });
  if (selectedVisitor || !isEdited || !isVisitorQuery(text)) return null;

  const isPlate =
    fieldName === PLATE_FIELD || (fieldName === NAME_FIELD && PLATE_TEXT_PATTERN.test(text));
  return (
    <VisitorSuggestions
      search={{ text: text.trim(), isPlate }}
      onSelect={selectVisitor}
      onOpenVisit={onOpenVisit}
    />
  );
}
