import { useTranslation } from 'react-i18next';

import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { useServices } from '../../context/ServicesProvider';
import { createMailtoUrl, createTelUrl } from '../../utils/contactUrls';
import { showErrorToast } from '../../utils/toast';

export default function ContactRows({ customer: { email, phone } }) {
  const { t } = useTranslation('customers');
  const { links } = useServices();

  async function openUrl(url, failureMessage) {
    try {
      await links.openUrl(url);
    } catch {
      showErrorToast(failureMessage);
    }
  }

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
