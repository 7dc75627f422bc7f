import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen';

export default function CalendarScreen() {
  const { t } = useTranslation('settings');
  return <Screen variant="large" title={t('tabs.calendar')} />;
}
