import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { REQUEST_ISSUE_CODES, SERVER_ISSUE_CODES } from '../../domain/issues';
import type { Preferences } from '../../domain/settings';
import { preferencesInputSchema, type ServerConfig } from '../../domain/setupInput';
import type { ServiceContext } from '../../services/context';
import { savePreferences, saveServer } from '../../services/saveSettings';
import { createFormFocus } from '../components/form/formFocus';
import { useSchemaForm, type FieldError } from '../components/form/useSchemaForm';
import { useStatus } from '../state/appState';
import { useUiPorts } from '../state/uiPorts';
import { useServiceMutation } from '../state/useServiceMutation';
import { describeRemovedHeaders } from './serverText';
import { convertPreferencesToValues, EMPTY_SERVER_VALUES, type StoredServer } from './setupValues';
import { useConnectionTest } from './useConnectionTest';
import { useHttpWarning } from './useHttpWarning';
import { useServerForm } from './useServerForm';

type SetupChanges = { server?: ServerConfig; preferences?: Preferences };

export type SetupSave = ReturnType<typeof useSetupForm>['save'];

/** The server and the preferences are two forms, as a user without a server can save the second. */
export function useSetupForm(storedServer: StoredServer) {
  const { settings, issues } = useStatus();
  const { playHaptic } = useUiPorts();
  const [focus] = useState(createFormFocus);
  const serverForm = useServerForm(storedServer);
  const preferencesForm = useSchemaForm(
    preferencesInputSchema,
    convertPreferencesToValues(settings),
  );
  const test = useConnectionTest();
  const save = useServiceMutation('saveSetup', saveChanges);
  const { runAfterHttpWarning, httpWarningSheet } = useHttpWarning();
  const hasServer = settings.serverUrl !== null;
  const resetSave = save.reset;
  // The result of a save is out of date by the next visit to the tab.
  useFocusEffect(useCallback(() => resetSave, [resetSave]));

  async function saveChanges(context: ServiceContext, { server, preferences }: SetupChanges) {
    if (preferences) {
      await savePreferences(context, preferences);
      preferencesForm.resetForm(convertPreferencesToValues(preferences));
    }
    const savedServer = server && (await saveServer(context, server));
    serverForm.resetForm(savedServer);
    const removedCount =
      server && savedServer ? server.extraHeaders.length - savedServer.extraHeaders.length : 0;
    const warning = removedCount > 0 ? describeRemovedHeaders(removedCount) : undefined;
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(`Saved. ${warning ?? ''}`);
    if (server && !hasServer) {
      // The next step of the first launch is at the top.
      focus.scrollToTop();
    }
    return { warning };
  }

  function rejectInput(error: FieldError): void {
    playHaptic('error');
    focus.showFieldError(error);
  }

  async function submitSave(): Promise<void> {
    // Saving the server again clears a request Issue, even when its fields are unchanged.
    const includesServer =
      serverForm.hasChanges ||
      !preferencesForm.hasChanges ||
      issues.some(({ code }) => REQUEST_ISSUE_CODES.includes(code));
    const server = includesServer ? await serverForm.validateForm() : null;
    const preferences = preferencesForm.hasChanges ? await preferencesForm.validateForm() : null;
    const error = server?.firstError ?? preferences?.firstError;
    if (error) {
      rejectInput(error);
      return;
    }
    runAfterHttpWarning(server?.output?.serverUrl, () =>
      save.mutate({ server: server?.output, preferences: preferences?.output }),
    );
  }

  async function submitTest(): Promise<void> {
    const { output, firstError } = await serverForm.validateForm();
    if (firstError) {
      rejectInput(firstError);
      return;
    }
    runAfterHttpWarning(output.serverUrl, () => test.mutate(output));
  }

  function discardChanges(): void {
    Keyboard.dismiss();
    serverForm.resetForm();
    preferencesForm.resetForm();
    save.reset();
  }

  function clearServerForm(): void {
    serverForm.resetForm(EMPTY_SERVER_VALUES);
    save.reset();
  }

  return {
    focus,
    serverForm,
    preferencesForm,
    serverIssue: issues.find(({ code }) => hasServer && SERVER_ISSUE_CODES.includes(code)),
    test,
    save,
    httpWarningSheet,
    submitSave,
    submitTest,
    discardChanges,
    clearServerForm,
  };
}
