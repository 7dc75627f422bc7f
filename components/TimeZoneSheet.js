import { useTranslation } from 'react-i18next';

import BottomSheet from './BottomSheet';
import TimeZoneList from './TimeZoneList';

/**
 * A searchable list of IANA zones. Choosing one closes the sheet.
 *
 * @param {object} props
 * @param {string} [props.deviceTimeZone] Adds the option to follow the device, whose value is null.
 */
export default function TimeZoneSheet({ isOpen, onClose, onSelect, ...listProps }) {
  const { t } = useTranslation('notifications');

  function selectTimeZone(name) {
    onClose();
    onSelect(name);
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      isTall
      isScrollable={false}
      title={t('timeZone.title')}
      onClose={onClose}
    >
      <TimeZoneList onSelect={selectTimeZone} {...listProps} />
    </BottomSheet>
  );
}
