import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import BottomSheet from '../../components/BottomSheet';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/tokens';
import { formatServerAddress } from '../../utils/serverAddress';
import ServerAddressForm from './ServerAddressForm';

export default function SignInFooter({ serverUrl }) {
  const { t } = useTranslation('auth');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const address = formatServerAddress(serverUrl);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <Text variant="secondary" color="secondaryText" align="center">
        {t('signIn.inviteHint')}
      </Text>
      {Boolean(serverUrl) && (
        <Touchable
          aria-label={t('server.changeLabel', { address })}
          onPress={() => setIsSheetOpen(true)}
          style={styles.server}
        >
          <Icon name="server" size={14} />
          <Text variant="secondary" color="secondaryText" direction="ltr" style={styles.address}>
            {address}
          </Text>
          <Text variant="secondary" weight="semibold" color="link">
            {t('server.change')}
          </Text>
        </Touchable>
      )}
      <BottomSheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={t('server.title')}
        closeLabel={t('common:actions.cancel')}
      >
        <ServerAddressForm serverUrl={serverUrl} onSaved={closeSheet} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  server: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  address: { flexShrink: 1 },
});
