import { Screen } from '../components/Screen';

export function StatusScreen() {
  return <Screen title="Status" />;
}
