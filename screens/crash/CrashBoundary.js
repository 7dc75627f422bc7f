import { ErrorBoundary } from 'react-error-boundary';

import { useCrashRecovery } from '../../hooks/useCrashRecovery';
import CrashScreen from './CrashScreen';

export default function CrashBoundary({ children }) {
  const { reportCrash, prepareRestart } = useCrashRecovery();

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={reportCrash} onReset={prepareRestart}>
      {children}
    </ErrorBoundary>
  );
}
