import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Row from '../../components/Row';

export default function ChatRoutingRow() {
  const { t } = useTranslation('chats');
  const navigation = useNavigation();

  return (
    <Row
      icon="git-network-outline"
      tone="blue"
      title={t('routing.title')}
      onPress={() => navigation.navigate('ChatRouting')}
    />
  );
}
