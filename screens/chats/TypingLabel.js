import { useTranslation } from 'react-i18next';

import Text from '../../components/Text';

export default function TypingLabel() {
  const { t } = useTranslation('chats');

  return (
    <Text variant="secondary" weight="semibold" color="link">
      {t('typing')}
    </Text>
  );
}
