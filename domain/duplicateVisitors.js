import { isSamePersonName, isSimilarPersonName } from './personNames.js';
import { getPlateSearchText } from './search.js';

/**
 * Returns `compareArrivals(first, second)`, for two visits or walk-in forms. Its result is `same`
 * for one person, `similar` when a supervisor must decide, and otherwise `different`.
 *
 * Neither a name nor a contact is enough on its own: colleagues share a phone and a van, and
 * counting two people as one would leave one of them off the roll call.
 *
 * @param isSamePhoneNumber The result of createPhoneComparator.
 */
export function createArrivalComparator(isSamePhoneNumber) {
  function hasCommonIdentifier(first, second) {
    const isSameText = (text, otherText) => Boolean(text) && text === otherText;
    const [firstPhone, secondPhone] = [first.visitor.phone, second.visitor.phone];
    return (
      isSameText(first.visitor.email?.toLowerCase(), second.visitor.email?.toLowerCase()) ||
      isSameText(getPlateSearchText(first.vehicle), getPlateSearchText(second.vehicle)) ||
      Boolean(firstPhone && secondPhone && isSamePhoneNumber(firstPhone, secondPhone))
    );
  }

  return function compareArrivals(first, second) {
    if (first.visitor.id === second.visitor.id) return 'same';
    const names = [first.visitor.fullName, second.visitor.fullName];
    const isLinked = hasCommonIdentifier(first, second);
    if (isSamePersonName(...names)) return isLinked ? 'same' : 'similar';
    return isLinked && isSimilarPersonName(...names) ? 'similar' : 'different';
  };
}
