import { useRoute } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect, useState } from 'react';

import { useEditForm } from './useEditForm';
import { useStores } from '../../contexts/storesContext';
import { useActionSubmitter } from '../../hooks/useActionSubmitter';

/**
 * A useEditForm whose content is kept as a draft until it is submitted or discarded. A stored draft
 * replaces `defaultValues`, `initialRecord` and `context`, so the form resumes as it was left. The
 * correction of a rejected action is not stored, since the queue holds that action.
 *
 * @param {string} options.formKey Forms with the same key resume each other's drafts.
 * @param {string} options.label What the user calls the record, such as "incident".
 * @param {object} options.defaultValues
 * @param {object} [options.context] JSON that `buildAction` needs, such as a new record's ID.
 * @param {(submission: {edit, values, seenRecord, context}) => object} options.buildAction Replaces
 *   `onSave`.
 * @param {(actionInput: object) => Promise<object>} [options.submitAction] Replaces that of
 *   useActionSubmitter, which waits for the response.
 */
export function useDraftForm({
  formKey,
  label,
  context,
  defaultValues,
  buildAction,
  submitAction,
  ...options
}) {
  const { formDrafts } = useStores();
  const { correctedAction, submitAction: submitAndWait } = useActionSubmitter();
  const { name, params } = useRoute();
  const draftFields = {
    formKey: correctedAction ? null : formKey,
    route: { name, params },
    label,
    context,
    defaultValues,
  };
  const [resumedDraft] = useState(() => formDrafts.findDraft(draftFields.formKey));
  const [draft] = useState(() => resumedDraft ?? formDrafts.buildDraft(draftFields));

  const form = useEditForm({
    ...options,
    correctedAction,
    defaultValues: draft.defaultValues,
    initialRecord: draft.seenRecord ?? options.initialRecord,
    onSave(edit, values, { seenRecord }) {
      const actionInput = buildAction({ edit, values, seenRecord, context: draft.context });
      return formDrafts.submitDraft(draft.id, actionInput, submitAction ?? submitAndWait);
    },
  });
  const { reset, setValue, subscribe } = form.methods;

  // react-hook-form mutates its values object, so the draft takes a copy.
  const saveDraft = useEffectEvent((state) =>
    formDrafts.updateDraft(draft.id, {
      values: { ...state.values },
      defaultValues: state.defaultValues,
      seenRecord: form.getSeenRecord(),
    })
  );

  useLayoutEffect(() => formDrafts.openDraft(draft), [formDrafts, draft]);

  useLayoutEffect(() => {
    if (resumedDraft) reset(resumedDraft.values, { keepDefaultValues: true, keepFieldsRef: true });
    return subscribe({ formState: { values: true }, callback: (state) => saveDraft(state) });
  }, [resumedDraft, reset, subscribe]);

  function addPhotos(getSourceUris) {
    return formDrafts.addPhotos(draft.id, getSourceUris, (photoPaths) =>
      setValue('photoPaths', photoPaths, { shouldDirty: true })
    );
  }

  return { ...form, resumedDraft, addPhotos, onDiscard: () => formDrafts.deleteDraft(draft.id) };
}
