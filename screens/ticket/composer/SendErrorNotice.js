import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Notice from '../../../components/Notice';
import { SPACING } from '../../../constants/tokens';
import { getErrorMessage } from '../../../i18n/errorMessage';

const HTTP_CONFLICT = 409;

export default function SendErrorNotice({ error, onRetry }) {
  const { t } = useTranslation('ticket');

  if (!error) {
    return null;
  }
  // A proxy can answer 5xx for a request that the server committed.
  const isUnconfirmed = error.isNetworkError || error.status >= 500;
  const message = isUnconfirmed ? t('composer.unconfirmed') : getErrorMessage(error, 'ticket');
  return (
    <Notice
      isInline
      variant={error.status === HTTP_CONFLICT ? 'warning' : 'error'}
      message={message}
      action={isUnconfirmed && onRetry && { label: t('common:actions.retry'), onPress: onRetry }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.xs, marginBottom: SPACING.sm },
});
