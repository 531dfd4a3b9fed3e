import Inbox from 'lucide-react-native/icons/inbox';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { useAppNavigation } from '../navigation/routes';

export function MissingItemScreen({ noun }: { noun: string }) {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <EmptyState
        icon={Inbox}
        title="No longer waiting"
        message={`This ${noun} was sent or deleted.`}
      >
        <Button label="Go back" variant="tinted" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
