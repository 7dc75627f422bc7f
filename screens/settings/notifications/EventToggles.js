import { useTranslation } from 'react-i18next';

import RowGroup from '../../../components/RowGroup';
import SwitchRow from '../../../components/SwitchRow';
import { NOTIFICATION_KINDS } from '../../../constants/notifications';
import { usePushPermission } from '../../../hooks/usePushPermission';

const TOGGLED_KINDS = Object.values(NOTIFICATION_KINDS).filter(({ toggle }) => toggle);

export default function EventToggles({ prefs, onChange, isDisabled }) {
  const { t } = useTranslation('notifications');
  const { permission, requestPermission } = usePushPermission();

  function setToggle(toggle, isOn) {
    onChange({ [toggle]: isOn });
    if (isOn && permission === 'undetermined') {
      requestPermission();
    }
  }

  return (
    <RowGroup>
      {TOGGLED_KINDS.map(({ toggle, icon }) => (
        <SwitchRow
          key={toggle}
          icon={icon}
          title={t(`toggles.event.${toggle}`)}
          value={prefs[toggle]}
          isDisabled={isDisabled}
          onValueChange={(isOn) => setToggle(toggle, isOn)}
        />
      ))}
    </RowGroup>
  );
}
