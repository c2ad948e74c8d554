import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Appearance } from 'react-native';

import { App } from '@/app/app';
import { nativeDevice } from '@/lib/device/native';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set');

// `userInterfaceStyle` in app.config.ts reaches only iOS; Android's dialogs follow this call.
Appearance.setColorScheme('light');

registerRootComponent(() => createElement(App, { apiUrl, device: nativeDevice }));
