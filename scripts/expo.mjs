import { execFileSync } from 'node:child_process';

// Nothing here needs Expo's servers, so the commands work the same without internet access.
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function runExpo(expoArguments) {
  execFileSync('npx', ['expo', ...expoArguments], {
    env: { ...process.env, ...EXPO_ENV },
    stdio: 'inherit',
  });
}
