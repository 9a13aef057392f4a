import PatrolHistoryList from './PatrolHistoryList';
import Screen from '../common/Screen';

export default function PatrolHistoryScreen() {
  return (
    <Screen title="Patrol history">
      <PatrolHistoryList />
    </Screen>
  );
}
