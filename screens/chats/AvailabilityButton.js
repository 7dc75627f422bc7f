import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Dot from '../../components/Dot';
import OptionSheet from '../../components/OptionSheet';
import { useUpdateAvailability } from '../../hooks/useChatMutations';
import { useIsOffline } from '../../hooks/useIsOffline';

export default function AvailabilityButton({ isOnline }) {
  const { t } = useTranslation('chats');
  const isOffline = useIsOffline();
  const mutation = useUpdateAvailability();
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    {
      value: true,
      label: t('availability.online'),
      subtitle: t('availability.onlineHint'),
      icon: 'chatbubbles-outline',
      tone: 'green',
    },
    {
      value: false,
      label: t('availability.away'),
      subtitle: t('availability.awayHint'),
      icon: 'moon-outline',
      tone: 'amber',
    },
  ];
  const { label } = options.find((option) => option.value === isOnline);

  return (
    <>
      <Button
        variant="header"
        label={label}
        aria-label={t('common:labelledValue', { label: t('availability.title'), value: label })}
        leading={<Dot color={isOnline ? 'online' : 'accent'} />}
        trailingIcon="chevron-down"
        isLoading={mutation.isPending}
        isDisabled={isOffline}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('availability.title')}
        options={options}
        value={isOnline}
        onSelect={mutation.mutate}
      />
    </>
  );
}
