import { registerRootComponent } from 'expo';

import { App } from '@/app/app';

import { browserDevice } from './device';
import { loadStoredPhotos } from './device/photo-files';
import { loadPreviewFonts } from './fonts';

// The end-to-end tests serve a release build of the preview from the API's own origin.
const apiUrl = (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || window.location.origin;

loadPreviewFonts();
void loadStoredPhotos().then(() =>
  registerRootComponent(() => <App apiUrl={apiUrl} device={browserDevice} />),
);
