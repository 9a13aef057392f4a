import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import ActionButton from './ActionButton';
import ButtonRow from './ButtonRow';
import DeleteButton from './DeleteButton';
import EditConflictScreen from './EditConflictScreen';
import Notice from './Notice';
import Screen from './Screen';
import ScreenFooter from './ScreenFooter';
import { contentStyles } from './contentStyles';
import { ErrorViewsContext, useErrorScroll } from './useErrorScroll';
import { useStores } from '../../contexts/storesContext';

// The height of ScreenFooter, plus that of the FieldError below the focused field.
const KEYBOARD_CLEARANCE = 130;

/**
 * A screen of form fields with a fixed submit button. Leaving it requires confirmation while
 * `form.hasUnsavedChanges` is true.
 *
 * @param {string} props.title
 * @param {object} props.form The result of useValidatedForm, useEditForm or useDraftForm.
 * @param {string} props.submitLabel
 * @param {boolean} [props.isSubmitDisabled]
 * @param {React.ReactNode} [props.footerAction] A button that precedes the submit button.
 * @param {React.ReactNode} [props.footerContent] Rendered above the buttons.
 * @param {boolean} [props.isFullHeight] Lets a child with `flexGrow` take the remaining height.
 * @param {boolean} [props.hasTwoColumns] Gives `children` the full width.
 * @param {React.ReactNode} [props.headerActions]
 * @param {import('./useDeleteCommand').Deletion} [props.deletion] Adds a delete button.
 */
export default function FormScreen({
  title,
  form,
  submitLabel,
  isSubmitDisabled,
  footerAction,
  footerContent,
  isFullHeight = false,
  hasTwoColumns = false,
  headerActions,
  deletion,
  children,
}) {
  const navigation = useNavigation();
  const { feedback } = useStores();
  const { scrollViewRef, contentRef, errorViews } = useErrorScroll(form.submitCount);
  // Back leads to where the conflict was opened: the form, or Pending changes.
  const returnsToForm = Boolean(form.conflict) && !form.conflict.wasQueued;

  usePreventRemove(
    form.hasUnsavedChanges || form.isSubmitting || returnsToForm,
    async ({ data }) => {
      // A submission cannot be cancelled, and the form must stay mounted to render its error.
      if (form.isSubmitting) return;
      if (returnsToForm) {
        form.conflict.onClose();
        return;
      }
      const isConfirmed = await feedback.requestConfirmation({
        title: 'Discard what you entered?',
        message: 'It has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      form.onDiscard?.();
      navigation.dispatch(data.action);
    }
  );

  async function handleDelete() {
    await deletion.onDelete();
    form.closeForm(navigation.goBack);
  }

  const deleteButton = deletion && <DeleteButton {...deletion} onDelete={handleDelete} />;

  return (
    <FormProvider {...form.methods}>
      {form.conflict && <EditConflictScreen conflict={form.conflict} submitLabel={submitLabel} />}
      <Screen
        title={title}
        headerActions={headerActions ?? deleteButton}
        isHidden={Boolean(form.conflict)}>
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={KEYBOARD_CLEARANCE}
          contentContainerStyle={isFullHeight && styles.fullHeight}
          keyboardShouldPersistTaps="handled">
          <View
            ref={contentRef}
            collapsable={false}
            style={[
              contentStyles.column,
              hasTwoColumns && contentStyles.fullWidth,
              isFullHeight && styles.fullHeight,
            ]}>
            <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
          </View>
        </KeyboardAwareScrollView>
        <ScreenFooter isInSecondColumn={hasTwoColumns}>
          {form.errorMessage && <Notice tone="red" text={form.errorMessage} />}
          {footerContent}
          <ButtonRow>
            {footerAction}
            <ActionButton
              label={submitLabel}
              isBusy={form.isSubmitting}
              disabled={isSubmitDisabled}
              onPress={form.submitForm}
            />
          </ButtonRow>
        </ScreenFooter>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  fullHeight: { flexGrow: 1 },
});
