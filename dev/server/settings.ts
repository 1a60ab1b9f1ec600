import { readServerSettings, type ServerSettings } from '../../server/settings';
import { getDevDatabaseUrl } from './postgres';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

export function readDevSettings(): ServerSettings {
  const settings = readServerSettings({
    LOG_LEVEL: 'warn',
    TRUSTED_PROXIES: 'none',
    ...process.env,
    DATABASE_URL: getDevDatabaseUrl(),
    HOST: '127.0.0.1',
  });
  return { ...settings, corsOrigin: LOOPBACK_ORIGIN };
}
