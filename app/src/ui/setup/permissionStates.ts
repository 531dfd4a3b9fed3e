import type { HealthAccess, LocationAccess, PhotoAccess } from '../../domain/permissions';
import type { Tone } from '../theme/tokens';

export type PermissionState = {
  text: string;
  tone?: Tone;
  isGranted?: boolean;
  button?: { label: string; action: 'request' | 'open_settings' };
};

const ALLOW_BUTTON = { label: 'Allow', action: 'request' } as const;
const SETTINGS_BUTTON = { label: 'Settings', action: 'open_settings' } as const;

export const COMMON_PERMISSION_STATES: Record<PhotoAccess, PermissionState> = {
  undetermined: { text: 'Not asked yet', button: ALLOW_BUTTON },
  denied: { text: 'Not allowed', tone: 'danger', button: SETTINGS_BUTTON },
  granted: { text: 'Allowed', isGranted: true },
};

export const HEALTH_PERMISSION_STATES: Record<HealthAccess, PermissionState> = {
  ...COMMON_PERMISSION_STATES,
  requested: {
    text: 'See the Health app',
    button: { label: 'Review', action: 'open_settings' },
  },
  unavailable: { text: 'Not available on this phone' },
};

export function getLocationState(access: LocationAccess): PermissionState {
  if (!access.areServicesEnabled) {
    return { text: 'Off for this phone', tone: 'danger', button: SETTINGS_BUTTON };
  }
  if (access.permission === 'undetermined' || access.permission === 'denied') {
    return COMMON_PERMISSION_STATES[access.permission];
  }
  if (!access.isPrecise) {
    return { text: 'Only approximate', tone: 'danger', button: SETTINGS_BUTTON };
  }
  return access.permission === 'always'
    ? { text: 'Always', isGranted: true }
    : {
        text: 'While using the app',
        tone: 'warning',
        button: { label: 'Allow always', action: 'request' },
      };
}
