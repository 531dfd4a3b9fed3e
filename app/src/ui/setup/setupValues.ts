import type { z } from 'zod';

import type { Preferences } from '../../domain/settings';
import type { preferencesInputSchema, serverInputSchema } from '../../domain/setupInput';
import type { ServiceContext } from '../../services/context';
import { readSavedServer } from '../../services/serverConfig';
import { readSettings } from '../../storage/settingsRepository';
import type { SchemaForm } from '../components/form/useSchemaForm';

export type ServerForm = SchemaForm<typeof serverInputSchema>;
export type PreferencesForm = SchemaForm<typeof preferencesInputSchema>;
export type ServerValues = z.input<typeof serverInputSchema>;

export type StoredServer = { revision: number; values: ServerValues };

export const EMPTY_SERVER_VALUES: ServerValues = { serverUrl: '', token: '', extraHeaders: [] };

/** A token that is missing or unreadable loads as empty, so that the user can enter a new one. */
export async function loadStoredServer(context: ServiceContext): Promise<StoredServer> {
  const { serverUrl, serverRevision } = await readSettings(context.database);
  const saved = await readSavedServer(context, serverUrl);
  return {
    revision: serverRevision,
    values:
      saved.state === 'available'
        ? saved.config
        : { ...EMPTY_SERVER_VALUES, serverUrl: serverUrl ?? '' },
  };
}

export function convertPreferencesToValues(
  preferences: Preferences,
): z.input<typeof preferencesInputSchema> {
  return {
    distanceThresholdM: String(preferences.distanceThresholdM),
    isWorkoutSyncEnabled: preferences.isWorkoutSyncEnabled,
    workoutLookbackDays: String(preferences.workoutLookbackDays),
  };
}
