import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Notice from '../../../components/Notice';
import { SPACING } from '../../../constants/tokens';
import { useServices } from '../../../context/ServicesProvider';
import { useJoinDetails } from '../../../hooks/useJoinDetails';
import { useRefusalText } from '../useRefusalText';

/** One notice for each cause among `fileErrors`. */
export default function FileErrorNotices({ fileErrors, onDismiss }) {
  const { t } = useTranslation('ticket');
  const { links } = useServices();
  const joinDetails = useJoinDetails();
  const getRefusalText = useRefusalText();
  const closeAction = { label: t('common:actions.close'), onPress: onDismiss };

  function openSettings() {
    onDismiss();
    links.openSystemSettings();
  }

  function getNoticeProps(code, errors) {
    if (code === 'permission_denied') {
      return {
        message: t(`files.denied.${errors[0].source}`),
        action: { label: t('common:actions.openSettings'), onPress: openSettings },
      };
    }
    if (code === 'pick_failed') {
      return { isInline: true, message: t('files.pickFailed'), action: closeAction };
    }
    const name = joinDetails(errors.map((error) => error.name));
    return { ...getRefusalText({ code, name }), action: closeAction };
  }

  return Object.entries(groupBy(fileErrors, 'code')).map(([code, errors]) => (
    <Notice key={code} variant="warning" style={styles.notice} {...getNoticeProps(code, errors)} />
  ));
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.xs, marginBottom: SPACING.sm },
});
