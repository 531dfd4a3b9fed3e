import type { LocationAccess } from '../domain/permissions';
import { importAndSendIfDue } from './autoSend';
import { notifyChange, type ServiceContext } from './context';
import { syncLocationUpdates } from './syncLocationUpdates';

/** Asks for "while using", then for "always", starts recording, and resolves to the result. */
export async function requestLocationAccess(context: ServiceContext): Promise<LocationAccess> {
  const { location } = context;
  await location.requestForegroundPermission();
  if ((await location.getAccess()).permission === 'while_using') {
    await location.requestBackgroundPermission();
  }
  await syncLocationUpdates(context);
  notifyChange(context);
  return location.getAccess();
}

export async function requestHealthAccess(context: ServiceContext): Promise<void> {
  await context.health.requestAccess();
  notifyChange(context);
  void importAndSendIfDue(context);
}

export async function requestPhotoAccess(context: ServiceContext): Promise<void> {
  await context.photoSource.requestAccess();
  notifyChange(context);
}
