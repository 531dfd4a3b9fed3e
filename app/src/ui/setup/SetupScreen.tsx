import { ErrorState } from '../components/ErrorState';
import { FormScreen } from '../components/form/FormScreen';
import { Screen } from '../components/Screen';
import { useLocationPermissionFlow } from '../components/useLocationPermissionFlow';
import { useLiveQuery } from '../state/useLiveQuery';
import { ZonesSection } from '../zones/ZonesSection';
import { ExtraHeadersSection } from './ExtraHeadersSection';
import { ForgetServerRow } from './ForgetServerRow';
import { PermissionsSection } from './PermissionsSection';
import { PreferenceSections } from './PreferenceSections';
import { ServerSection } from './ServerSection';
import { SetupFooter } from './SetupFooter';
import { FirstLaunchNotice } from './SetupNotices';
import { loadStoredServer, type StoredServer } from './setupValues';
import { useSetupForm } from './useSetupForm';

export function SetupScreen() {
  const { data, isError, reload } = useLiveQuery(['storedServer'], loadStoredServer);
  if (data !== undefined) {
    return <SetupForm storedServer={data} />;
  }
  return (
    <Screen title="Setup">
      {isError && (
        <ErrorState
          title="Could not load your settings"
          message="Nothing was changed or deleted."
          onRetry={reload}
        />
      )}
    </Screen>
  );
}

function SetupForm({ storedServer }: { storedServer: StoredServer }) {
  const setup = useSetupForm(storedServer);
  const { serverForm, preferencesForm } = setup;
  const { startLocationFlow, isLocationFlowOpen, locationSheet } = useLocationPermissionFlow();
  return (
    <FormScreen
      title="Setup"
      focus={setup.focus}
      footer={
        <SetupFooter
          hasChanges={serverForm.hasChanges || preferencesForm.hasChanges}
          save={setup.save}
          onSave={() => void setup.submitSave()}
          onDiscard={setup.discardChanges}
        />
      }
    >
      <FirstLaunchNotice
        isLocationFlowOpen={isLocationFlowOpen}
        onAllowLocation={startLocationFlow}
      />
      <ServerSection
        form={serverForm}
        test={setup.test}
        issue={setup.serverIssue}
        onTestPress={() => void setup.submitTest()}
      />
      <PreferenceSections form={preferencesForm} />
      <PermissionsSection onAllowLocation={startLocationFlow} />
      <ZonesSection />
      <ExtraHeadersSection form={serverForm} />
      <ForgetServerRow onForgotten={setup.clearServerForm} />
      {setup.httpWarningSheet}
      {locationSheet}
    </FormScreen>
  );
}
