import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';
import { nativeDevice } from '@/lib/device/native';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set');

registerRootComponent(() => createElement(App, { apiUrl, device: nativeDevice }));
