import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createServicePorts } from './src/adapters/createServicePorts';
import { createUiPorts } from './src/adapters/createUiPorts';
import { logError } from './src/adapters/deviceLog';
import { defineLocationTask } from './src/adapters/location/locationTask';
import { NativeTrackMap } from './src/adapters/map/NativeTrackMap';
import { definePeriodicTask, registerPeriodicTask } from './src/adapters/periodicTask';
import { createContextLoader } from './src/services/openContext';
import { handleBackgroundTask, handleFixes } from './src/services/triggers';
import { App } from './src/ui/App';
import { SvgTrackMap } from './src/ui/map/SvgTrackMap';

const loadContext = createContextLoader(createServicePorts());

// The system also runs this file in the background, where no view is mounted.
defineLocationTask(async (fixes) => handleFixes(await loadContext(), fixes));
definePeriodicTask(async () => handleBackgroundTask(await loadContext()));
registerPeriodicTask().catch((error) => logError('Registering the periodic task failed', error));

// Google Maps crashes without the API key that app.config.ts reads from the same variable.
const hasNativeMap = Platform.OS === 'ios' || Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY);
const uiPorts = createUiPorts(hasNativeMap ? NativeTrackMap : SvgTrackMap);

preventAutoHideAsync().catch((error) => logError('Holding the splash screen failed', error));
registerRootComponent(() => createElement(App, { loadContext, uiPorts }));
