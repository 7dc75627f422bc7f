import { useTranslation } from 'react-i18next';

import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { createMailtoUrl, createTelUrl } from '../../utils/contactUrls';

export default function ContactRows({ customer: { email, phone } }) {
  const { t } = useTranslation('customers');
  const openUrl = useOpenUrl();

  return (
    <RowGroup>
      <Row
        role="link"
        icon="mail-outline"
        overline={t('fields.email')}
        title={email}
        titleDirection="ltr"
        hasChevron={false}
        onPress={() => openUrl(createMailtoUrl(email), t('contact.noEmailApp'))}
      />
      {Boolean(phone) && (
        <Row
          role="link"
          icon="call-outline"
          overline={t('fields.phone')}
          title={phone}
          titleDirection="ltr"
          hasChevron={false}
          onPress={() => openUrl(createTelUrl(phone), t('contact.noPhoneApp'))}
        />
      )}
    </RowGroup>
  );
}
