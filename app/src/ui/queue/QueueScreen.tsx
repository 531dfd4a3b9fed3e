import { Screen } from '../components/Screen';

export function QueueScreen() {
  return <Screen title="Queue" />;
}
