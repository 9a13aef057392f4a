import { useNavigation } from '@react-navigation/native';

import { useStores } from '../../contexts/storesContext';

/** The usual `onSuccess` of useValidatedForm: it shows `message` and goes back. */
export function useSuccessHandler(message) {
  const navigation = useNavigation();
  const { feedback } = useStores();

  return function handleSuccess(actionResult) {
    feedback.showSuccessMessage(message, actionResult ?? {});
    navigation.goBack();
  };
}
