import type { RouteProblem } from './classifyResult';

export type IssueCode =
  | 'no_server'
  | 'location_denied'
  | 'location_not_always'
  | 'location_services_off'
  | 'location_imprecise'
  | 'recording_failed'
  | 'health_denied'
  | 'photos_denied'
  | 'token_refused'
  | 'token_unreadable'
  | 'server_unreachable'
  | 'server_error'
  | 'items_failed'
  | 'storage_low';

/** The Issues that a request raises. A later request can clear them. */
export const REQUEST_ISSUE_CODES: IssueCode[] = [
  'token_refused',
  'server_unreachable',
  'server_error',
];

/** The Issues that block or delay sending. */
export const SERVER_ISSUE_CODES: IssueCode[] = [
  ...REQUEST_ISSUE_CODES,
  'no_server',
  'token_unreadable',
];

/** `request_location` exists because the system settings list no permission never asked for. */
export type FixAction = 'open_settings' | 'open_setup' | 'retry' | 'request_location';

export type Issue = { code: IssueCode; title: string; message: string; fixAction: FixAction };

export const ISSUES = {
  locationServicesOff: {
    code: 'location_services_off',
    title: 'Location is switched off',
    message: 'Nothing is recorded until you switch on location for this phone.',
    fixAction: 'open_settings',
  },
  locationUndetermined: {
    code: 'location_denied',
    title: 'Location access needed',
    message: 'Nothing is recorded until you allow it.',
    fixAction: 'request_location',
  },
  locationDenied: {
    code: 'location_denied',
    title: 'Location access is off',
    message: 'Nothing is recorded until you allow it.',
    fixAction: 'open_settings',
  },
  locationImprecise: {
    code: 'location_imprecise',
    title: 'Location is only approximate',
    message: 'Trips need precise location. Nothing is recorded without it.',
    fixAction: 'open_settings',
  },
  locationNotAlways: {
    code: 'location_not_always',
    title: 'Location only while using',
    message: 'Recording may stop in the background.',
    fixAction: 'open_settings',
  },
  recordingFailed: {
    code: 'recording_failed',
    title: 'Recording did not start',
    message: 'The phone did not start location updates.',
    fixAction: 'retry',
  },
  blockedByFutureFix: {
    code: 'recording_failed',
    title: 'A wrong date stopped recording',
    message: 'A position was dated in the future. Check the phone’s clock, then restart the phone.',
    fixAction: 'retry',
  },
  noServer: {
    code: 'no_server',
    title: 'No server connected',
    message: 'Everything waits on this phone until you connect one.',
    fixAction: 'open_setup',
  },
  tokenMissing: {
    code: 'no_server',
    title: 'Enter your token again',
    message: 'This phone no longer has it. Everything waits here until then.',
    fixAction: 'open_setup',
  },
  tokenUnreadable: {
    code: 'token_unreadable',
    title: 'The saved token can’t be read',
    message: 'Nothing is lost. If this does not go away, enter the token again.',
    fixAction: 'open_setup',
  },
  tokenRefused: {
    code: 'token_refused',
    title: 'Server refused the token',
    message: 'Enter the current one. Nothing is lost.',
    fixAction: 'open_setup',
  },
  healthDenied: {
    code: 'health_denied',
    title: 'Health access is off',
    message: 'Workouts are not read until you allow it.',
    fixAction: 'open_settings',
  },
  photosDenied: {
    code: 'photos_denied',
    title: 'Photo access is off',
    message: 'Photos you pick may go without their place.',
    fixAction: 'open_settings',
  },
  storageLow: {
    code: 'storage_low',
    title: 'Storage is almost full',
    message:
      'Less than 200\u00a0MB is free. Free some space to add photos. What is waiting is safe.',
    fixAction: 'retry',
  },
  writeFailed: {
    code: 'storage_low',
    title: 'Can’t save on this phone',
    message: 'The storage may be full. What is waiting is safe. Free some space to carry on.',
    fixAction: 'retry',
  },
} satisfies Record<string, Issue>;

export function buildRouteIssue({ code, message }: RouteProblem): Issue {
  return {
    code,
    title: code === 'server_unreachable' ? 'Can’t reach the server' : 'Server is not taking data',
    message: `${message} Nothing\u00a0is\u00a0lost.`,
    fixAction: 'retry',
  };
}

export function buildItemsFailedIssue(failedCount: number): Issue {
  const isSingle = failedCount === 1;
  return {
    code: 'items_failed',
    title: isSingle ? 'An item could not be sent' : 'Some items could not be sent',
    message: `${isSingle ? 'It stays' : 'They stay'} on this phone. The Queue shows the reason.`,
    fixAction: 'retry',
  };
}
