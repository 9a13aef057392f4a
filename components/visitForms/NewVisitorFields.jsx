import { useWatch } from 'react-hook-form';

import SelectedVisitorBar from './SelectedVisitorBar';
import VisitorFields from './VisitorFields';
import VisitorLookup from './VisitorLookup';
import { NAME_FIELD, PHONE_FIELD, useSelectedVisitor } from './returningVisitor';
import { visitCollection } from '../../caching/visitQueries';
import { getVisitorSearchText } from '../../caching/visitorQueries';
import { usePrecomputation } from '../../hooks/usePrecomputation';

const getSuggestionSearchText = (visit) => getVisitorSearchText(visit.visitor);

/** The visitor fields of a new visit, which suggest existing visitors. */
export default function NewVisitorFields({ nextField, isNamePrefilled, onOpenVisit }) {
  usePrecomputation(visitCollection, getSuggestionSearchText);
  const { selectedVisitor, clearSelection } = useSelectedVisitor();
  const fullName = useWatch({ name: NAME_FIELD });

  return (
    <VisitorFields
      nextField={nextField}
      autoFocus={fullName === ''}
      belowName={
        <>
          {selectedVisitor && <SelectedVisitorBar onClear={clearSelection} />}
          <VisitorLookup
            fieldName={NAME_FIELD}
            isPrefilled={isNamePrefilled}
            onOpenVisit={onOpenVisit}
          />
        </>
      }
      belowContact={<VisitorLookup fieldName={PHONE_FIELD} onOpenVisit={onOpenVisit} />}
    />
  );
}
