import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Notice from '../../../components/Notice';
import ScrollBody from '../../../components/ScrollBody';
import SectionLabel from '../../../components/SectionLabel';
import Text from '../../../components/Text';
import { SPACING } from '../../../constants/tokens';
import { useServices } from '../../../context/ServicesProvider';
import { useNotificationPrefsEditor } from '../../../hooks/useNotificationPrefs';
import { getErrorMessage } from '../../../i18n/errorMessage';
import { showErrorToast } from '../../../utils/toast';
import PermissionNotice from '../../notifications/PermissionNotice';
import EventToggles from './EventToggles';
import PauseCard from './PauseCard';
import QuietHoursCard from './QuietHoursCard';

/** Saves each change at once. */
export default function NotificationSettingsForm({ savedPrefs, isDisabled }) {
  const { t } = useTranslation('notifications');
  const { haptics } = useServices();
  const { prefs, savePrefs } = useNotificationPrefsEditor(savedPrefs, {
    onSaved: () => haptics.playLightImpact(),
    onError: (error) =>
      showErrorToast(t('saveFailed', { reason: getErrorMessage(error, 'notifications') })),
  });
  const controlProps = { prefs, onChange: savePrefs, isDisabled };

  return (
    <ScrollBody>
      {!prefs.hasPushGateway && (
        <Notice variant="warning" title={t('noGateway.title')} message={t('noGateway.message')} />
      )}
      <QuietHoursCard {...controlProps} />
      <PauseCard {...controlProps} />
      <SectionLabel>{t('toggles.title')}</SectionLabel>
      <PermissionNotice />
      <EventToggles {...controlProps} />
      <Text variant="secondary" color="secondaryText" style={styles.footnote}>
        {t('toggles.footnote')}
      </Text>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.xs },
});
