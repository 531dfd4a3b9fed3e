import HardDrive from 'lucide-react-native/icons/hard-drive';
import ImageOff from 'lucide-react-native/icons/image-off';

import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { useStatus } from '../state/appState';
import { useUiPorts } from '../state/uiPorts';
import { useAction } from '../state/useAction';

/** The Issues that affect picking photos. */
export function PhotoNotices() {
  const { issues } = useStatus();
  const { openAppSettings } = useUiPorts();
  const { runAction } = useAction();
  const storageIssue = issues.find(({ code }) => code === 'storage_low');
  const accessIssue = issues.find(({ code }) => code === 'photos_denied');
  return (
    <>
      {storageIssue && (
        <Notice
          icon={HardDrive}
          tone="danger"
          title={storageIssue.title}
          message={storageIssue.message}
        />
      )}
      {accessIssue && (
        <Notice
          icon={ImageOff}
          tone="warning"
          title={accessIssue.title}
          message={accessIssue.message}
        >
          <Button
            label="Open Settings"
            variant="surface"
            isCompact
            onPress={() => runAction('Could not open Settings', openAppSettings)}
          />
        </Notice>
      )}
    </>
  );
}
