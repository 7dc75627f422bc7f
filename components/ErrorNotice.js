import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../i18n/errorMessage';
import Notice from './Notice';

/** Renders nothing without an `error`. The texts of `namespace` take precedence. */
export default function ErrorNotice({ error, namespace, onRetry, style }) {
  const { t } = useTranslation('common');

  if (!error) {
    return null;
  }
  return (
    <Notice
      isInline
      variant="error"
      message={getErrorMessage(error, namespace)}
      action={onRetry && { label: t('actions.retry'), onPress: onRetry }}
      style={style}
    />
  );
}
