import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';

/** Says why the app returned to Sign in, unless the user signed out. */
export default function SignInReasonNotice({ reason }) {
  const { t } = useTranslation('auth');

  if (!reason || reason === 'signed_out') {
    return null;
  }
  return (
    <Notice
      variant="warning"
      title={t(`reasons.${reason}.title`)}
      message={t(`reasons.${reason}.message`)}
    />
  );
}
