export type LocationAccess = {
  permission: 'undetermined' | 'denied' | 'while_using' | 'always';
  /** False when the user granted only approximate location. */
  isPrecise: boolean;
  areServicesEnabled: boolean;
  /** True when the system withholds new fixes because it has seen one dated in the future. */
  isBlockedByFutureFix: boolean;
};

/** `requested` means that the user answered and the system hides the answer, as HealthKit does. */
export type HealthAccess = 'unavailable' | 'undetermined' | 'denied' | 'requested' | 'granted';

export type PhotoAccess = 'undetermined' | 'denied' | 'granted';
