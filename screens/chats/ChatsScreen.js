import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen';

export default function ChatsScreen() {
  const { t } = useTranslation('settings');
  return <Screen variant="large" title={t('tabs.chats')} />;
}
