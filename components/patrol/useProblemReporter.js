import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens a new incident whose location is the given checkpoint. */
export function useProblemReporter() {
  const navigation = useNavigation();
  return ({ id, name }) => navigation.navigate('NewIncident', { checkpoint: { id, name } });
}
