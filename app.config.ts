import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = { name: 'Tsuide', slug: 'tsuide', scheme: 'tsuide' };

export default config;
