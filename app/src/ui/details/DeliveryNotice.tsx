import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { QueueFields } from '../../domain/queue';
import type { ServiceContext } from '../../services/context';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { useRetry } from '../queue/useRetry';

type DeliveryNoticeProps = Pick<QueueFields, 'state' | 'lastError'> & {
  retry: (context: ServiceContext) => Promise<void>;
};

/** Explains `state`. Renders nothing for an item that is pending and has had no problem. */
export function DeliveryNotice({ state, lastError, retry }: DeliveryNoticeProps) {
  const runRetry = useRetry();
  switch (state) {
    case 'pending':
      return (
        lastError !== null && (
          <Notice
            icon={Clock}
            tone="warning"
            title="Not sent yet"
            message={`${lastError} It stays on this phone for the next send.`}
          />
        )
      );
    case 'sending':
      return (
        <Notice
          icon={CloudUpload}
          tone="position"
          title="On its way to your server"
          message="It can’t be deleted while it is being sent."
        />
      );
    case 'sent':
      return (
        <Notice
          icon={CircleCheck}
          title="Your server has it"
          message="This copy is removed from the phone 24 hours after it was sent."
        />
      );
    case 'failed':
      return (
        <Notice
          icon={TriangleAlert}
          tone="danger"
          title="Could not be sent"
          message={`${lastError ?? ''} It stays on this phone until you retry or delete it.`.trim()}
        >
          <Button
            label="Retry"
            icon={RotateCw}
            variant="surface"
            isCompact
            onPress={() => runRetry(retry)}
          />
        </Notice>
      );
  }
}
