import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Vird',
  slug: 'vird',
  scheme: 'vird',
  version: '1.0.0',
  extra: { apiUrl: process.env.VIRD_API_URL },
};

export default config;
