import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import OptionSheet from '../../components/OptionSheet';
import Row from '../../components/Row';
import { usePreferencesStore } from '../../store/preferencesStore';

const APPEARANCES = [
  { value: 'system', icon: 'phone-portrait-outline', tone: 'teal' },
  { value: 'light', icon: 'sunny-outline', tone: 'amber' },
  { value: 'dark', icon: 'moon-outline', tone: 'violet' },
];

export default function AppearanceRow() {
  const { t } = useTranslation('settings');
  const appearance = usePreferencesStore((state) => state.appearance);
  const setAppearance = usePreferencesStore((state) => state.setAppearance);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const getLabel = (value) => t(`appearance.options.${value}`);

  return (
    <>
      <Row
        icon="contrast-outline"
        tone="violet"
        title={t('appearance.title')}
        value={getLabel(appearance)}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('appearance.title')}
        options={APPEARANCES.map((option) => ({ ...option, label: getLabel(option.value) }))}
        value={appearance}
        onSelect={setAppearance}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
