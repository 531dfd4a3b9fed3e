import CircleCheck from 'lucide-react-native/icons/circle-check';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';

import { requestHealthAccess, requestPhotoAccess } from '../../services/requestPermissions';
import { Button } from '../components/Button';
import { RowGroup } from '../components/Card';
import { Icon, IconTile, type IconGlyph } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { Section } from '../components/Section';
import { useStatus } from '../state/appState';
import { useUiPorts } from '../state/uiPorts';
import { useAction } from '../state/useAction';
import type { Tone } from '../theme/tokens';
import {
  COMMON_PERMISSION_STATES,
  getLocationState,
  HEALTH_PERMISSION_STATES,
  type PermissionState,
} from './permissionStates';

const SETTINGS_FAILURE = 'Could not open Settings';

export function PermissionsSection({ onAllowLocation }: { onAllowLocation: () => void }) {
  const { locationAccess, healthAccess, photoAccess } = useStatus();
  const { openAppSettings, openLocationSettings } = useUiPorts();
  const { runAction } = useAction();
  return (
    <Section title="Permissions">
      <RowGroup>
        <PermissionRow
          title="Location"
          icon={MapPin}
          tone="position"
          state={getLocationState(locationAccess)}
          onRequest={onAllowLocation}
          onOpenSettings={() =>
            runAction(
              SETTINGS_FAILURE,
              locationAccess.areServicesEnabled ? openAppSettings : openLocationSettings,
            )
          }
        />
        <PermissionRow
          title="Health"
          icon={HeartPulse}
          tone="workout"
          state={HEALTH_PERMISSION_STATES[healthAccess]}
          onRequest={() => runAction('Could not ask for health access', requestHealthAccess)}
          onOpenSettings={() => runAction(SETTINGS_FAILURE, ({ health }) => health.openSettings())}
        />
        <PermissionRow
          title="Photos"
          icon={Images}
          tone="photo"
          state={COMMON_PERMISSION_STATES[photoAccess]}
          onRequest={() => runAction('Could not ask for photo access', requestPhotoAccess)}
          onOpenSettings={() => runAction(SETTINGS_FAILURE, openAppSettings)}
        />
      </RowGroup>
    </Section>
  );
}

type PermissionRowProps = {
  title: string;
  icon: IconGlyph;
  tone: Tone;
  state: PermissionState;
  onRequest: () => void;
  onOpenSettings: () => void;
};

function PermissionRow({
  title,
  icon,
  tone,
  state,
  onRequest,
  onOpenSettings,
}: PermissionRowProps) {
  const { button, isGranted } = state;
  return (
    <ListRow
      title={title}
      subtitle={state.text}
      subtitleTone={state.tone}
      leading={<IconTile glyph={icon} tone={tone} />}
      trailing={
        button ? (
          <Button
            label={button.label}
            accessibilityLabel={`${title}: ${button.label}`}
            variant="tinted"
            isCompact
            onPress={button.action === 'request' ? onRequest : onOpenSettings}
          />
        ) : (
          isGranted && <Icon glyph={CircleCheck} color="accent" size={22} />
        )
      }
    />
  );
}
