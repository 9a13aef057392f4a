import { isSamePersonName, isWhollyDifferentName } from '@gatebook/domain/personNames';
import { useRef } from 'react';

import { visitCollection } from '../../caching/visitQueries';
import { visitorCollection } from '../../caching/visitorQueries';
import { useStores } from '../../contexts/storesContext';
import { useRecordId } from '../../hooks/useRecordId';
import { useRecordReader } from '../../hooks/useRecordReader';

const CONTACT_FIELDS = ['phone', 'email'];

/**
 * Returns `chooseVisitor(methods, visit, visitorFields)`, which asks whether a new name in Edit
 * visit is a correction. It resolves with null on cancel, and otherwise with the fields to add to
 * the edit: none for a correction, and `visitorId` and `visitor` for a different person.
 */
export function useVisitorChoice() {
  const { feedback } = useStores();
  const getRecords = useRecordReader();
  const newVisitorId = useRecordId();
  // After an error, the form is submitted again with the contact of the person who has this name.
  const differentNameRef = useRef(null);

  /** A second visit makes a visitor's `lastUsedAt` differ from `createdAt`. A pass entry does not. */
  function mayHaveOtherVisits({ id, visitorId, visitor, recurringPassId }) {
    if (recurringPassId) return true;
    const profile = getRecords(visitorCollection).get(visitorId);
    if (profile ? profile.lastUsedAt !== profile.createdAt : visitor.createdAt) return true;
    return [...getRecords(visitCollection).values()].some(
      (other) => other.visitorId === visitorId && other.id !== id
    );
  }

  function isChoiceNeeded(visit, newName) {
    const oldName = visit.visitor.fullName;
    if (isSamePersonName(oldName, newName)) return false;
    return isWhollyDifferentName(oldName, newName) || mayHaveOtherVisits(visit);
  }

  function requestChoice(oldName, newName) {
    return feedback.requestConfirmation({
      title: `Is ${newName} the same person?`,
      message: `A correction renames ${oldName} on all their visits. A different person gets only this visit, without the earlier phone and email.`,
      choices: [
        { label: 'Correct the name', value: 'correction' },
        { label: 'A different person', value: 'different' },
      ],
    });
  }

  return async function chooseVisitor(methods, visit, visitorFields) {
    const visitor = { ...visitorFields };
    if (visitor.fullName === differentNameRef.current) return { visitorId: newVisitorId, visitor };
    if (!isChoiceNeeded(visit, visitor.fullName)) return {};
    const choice = await requestChoice(visit.visitor.fullName, visitor.fullName);
    if (choice !== 'different') return choice ? {} : null;

    differentNameRef.current = visitor.fullName;
    for (const name of CONTACT_FIELDS.filter((field) => visitor[field] === visit.visitor[field])) {
      visitor[name] = null;
      methods.setValue(`visitor.${name}`, '');
    }
    return { visitorId: newVisitorId, visitor };
  };
}
