import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

type ErrorStateProps = { title: string; message?: string; onRetry: () => void };

export function ErrorState({
  title,
  message = 'Nothing was deleted. Everything you recorded is still on this phone.',
  onRetry,
}: ErrorStateProps) {
  return (
    <EmptyState icon={TriangleAlert} tone="danger" title={title} message={message}>
      <Button label="Try again" icon={RotateCw} onPress={onRetry} />
    </EmptyState>
  );
}
