import { useTranslation } from 'react-i18next';

import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import { useTwoFactorStatus } from '../../../hooks/useTwoFactor';
import TwoFactorIntroduction from './TwoFactorIntroduction';
import TwoFactorOptions from './TwoFactorOptions';

export default function TwoFactorScreen() {
  const { t } = useTranslation('security');
  const statusQuery = useTwoFactorStatus();

  return (
    <Screen title={t('twoFactor.title')}>
      <QueryView query={statusQuery}>
        {({ isEnabled, recoveryCodeCount }) => (
          <ScrollBody>
            {isEnabled ? (
              <TwoFactorOptions recoveryCodeCount={recoveryCodeCount} />
            ) : (
              <TwoFactorIntroduction />
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
