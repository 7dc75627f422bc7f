import { useTranslation } from 'react-i18next';

import Chip from '../Chip';

const CHANNEL_ICONS = {
  email: 'mail-outline',
  chat: 'chatbubble-outline',
  web: 'globe-outline',
  phone: 'call-outline',
};

export default function ChannelChip({ channel }) {
  const { t } = useTranslation('inbox');

  return <Chip label={t(`channel.${channel}`)} icon={CHANNEL_ICONS[channel]} />;
}
