import { useNavigation } from '@react-navigation/native';

import { useStores } from '../../contexts/storesContext';

/** Returns an `onSuccess` for useValidatedForm that shows `message` and navigates back. */
export function useSuccessHandler(message) {
  const navigation = useNavigation();
  const { feedback } = useStores();

  return function handleSuccess(actionResult) {
    feedback.showSuccessMessage(message, actionResult ?? {});
    navigation.goBack();
  };
}
