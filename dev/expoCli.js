import { createRequire } from 'node:module';

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Returns child-process options that run the Expo CLI on the preview project without network requests. */
export function createExpoProcessOptions(environment) {
  return {
    cwd: import.meta.dirname,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TELEMETRY: '1',
      ...environment,
    },
  };
}
