import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen';

export default function InboxScreen() {
  const { t } = useTranslation('settings');
  return <Screen variant="large" title={t('tabs.inbox')} />;
}
