import Storage from 'expo-sqlite/kv-store';

/**
 * Android reports these permissions only as granted or not granted. A stored flag distinguishes a
 * refusal from a permission that was never requested.
 */
type PermissionName = 'healthConnect' | 'mediaLocation';

function getStorageKey(name: PermissionName): string {
  return `hasRequested.${name}`;
}

export function recordPermissionRequest(name: PermissionName): Promise<void> {
  return Storage.setItemAsync(getStorageKey(name), 'true');
}

export async function getMissingPermissionState(
  name: PermissionName,
): Promise<'undetermined' | 'denied'> {
  return (await Storage.getItemAsync(getStorageKey(name))) === null ? 'undetermined' : 'denied';
}
