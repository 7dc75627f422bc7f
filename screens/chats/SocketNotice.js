import { StyleSheet } from 'react-native';

import ReconnectingNotice from '../../components/ReconnectingNotice';
import { SPACING } from '../../constants/tokens';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSocketStatus } from '../../hooks/useSocketStatus';

/** The banner for a dropped socket. Offline has its own banner. */
export default function SocketNotice() {
  const isOffline = useIsOffline();
  const socketStatus = useSocketStatus();

  return (
    socketStatus === 'reconnecting' && !isOffline && <ReconnectingNotice style={styles.notice} />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.screen, marginHorizontal: SPACING.screen },
});
