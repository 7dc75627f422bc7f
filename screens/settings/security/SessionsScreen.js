import { useTranslation } from 'react-i18next';

import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import { useSessions } from '../../../hooks/useSessions';
import SessionList from './SessionList';

export default function SessionsScreen() {
  const { t } = useTranslation('security');
  const sessionsQuery = useSessions();

  return (
    <Screen title={t('sessions.title')} subtitle={t('sessions.subtitle')}>
      <QueryView query={sessionsQuery}>
        {(sessions) => <SessionList sessions={sessions} />}
      </QueryView>
    </Screen>
  );
}
