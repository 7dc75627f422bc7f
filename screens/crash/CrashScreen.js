import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Text from '../../components/Text';

export default function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation('errors');

  return (
    <Screen variant="hero" title={t('crash.title')} subtitle={t('crash.subtitle')}>
      <Notice variant="success" message={t('crash.draftsKept')} />
      <Button
        variant="accent"
        icon="refresh"
        label={t('crash.restart')}
        onPress={() => resetErrorBoundary()}
      />
      <Text variant="secondary" color="secondaryText" align="center">
        {t('crash.reportHint')}
      </Text>
    </Screen>
  );
}
