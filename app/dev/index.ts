import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createBrowserPreview } from './preview/createBrowserPreview';
import { PhonePreview } from './preview/PhonePreview';

registerRootComponent(Platform.OS === 'web' ? createBrowserPreview() : PhonePreview);
