import { useLayoutEffect, useState } from 'react';

import { useValidatedForm } from './useValidatedForm';
import { useStores } from '../../contexts/storesContext';
import { useActionSubmitter } from '../../hooks/useActionSubmitter';

/**
 * A useValidatedForm whose content is kept as a draft until it is submitted or discarded. A stored
 * draft replaces `defaultValues` and `context`, so the form resumes exactly as it was left. The
 * correction of a rejected action is not stored, since the queue holds that action.
 *
 * @param {string} options.formKey Forms with the same key resume each other's drafts.
 * @param {string} options.label What the user calls the record, such as "incident".
 * @param {object} [options.context] JSON that `buildAction` needs, such as the edited record.
 * @param {(values: object, context: object) => object} options.buildAction Replaces `onSubmit`.
 */
export function useDraftForm({ formKey, label, context, defaultValues, buildAction, ...options }) {
  const { formDrafts } = useStores();
  const { correctedAction, submitAction } = useActionSubmitter();
  const draftFields = { formKey: correctedAction ? null : formKey, label, context, defaultValues };
  const [resumedDraft] = useState(() => formDrafts.findDraft(draftFields.formKey));
  const [draft] = useState(() => resumedDraft ?? formDrafts.buildDraft(draftFields));

  const form = useValidatedForm({
    ...options,
    defaultValues: draft.defaultValues,
    onSubmit: (values) =>
      formDrafts.submitDraft(draft.id, buildAction(values, draft.context), submitAction),
  });
  const { reset, setValue, subscribe } = form.methods;

  useLayoutEffect(() => formDrafts.openDraft(draft), [formDrafts, draft]);

  useLayoutEffect(() => {
    if (resumedDraft) reset(resumedDraft.values, { keepDefaultValues: true, keepFieldsRef: true });
    return subscribe({
      formState: { values: true },
      // react-hook-form mutates its values object, so the draft takes a copy.
      callback: (state) =>
        formDrafts.updateDraft(draft.id, {
          values: { ...state.values },
          defaultValues: state.defaultValues,
        }),
    });
  }, [formDrafts, draft, resumedDraft, reset, subscribe]);

  function addPhotos(getSourceUris) {
    return formDrafts.addPhotos(draft.id, getSourceUris, (photoPaths) =>
      setValue('photoPaths', photoPaths, { shouldDirty: true })
    );
  }

  return { ...form, resumedDraft, addPhotos, onDiscard: () => formDrafts.deleteDraft(draft.id) };
}
