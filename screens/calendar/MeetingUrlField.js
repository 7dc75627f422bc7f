import { useTranslation } from 'react-i18next';

import FormField from '../../components/FormField';
import { MAX_MEETING_URL_LENGTH } from '../../constants/bookings';
import { extractMeetingUrl, isHttpsUrl } from '../../utils/bookings';

export default function MeetingUrlField({ control }) {
  const { t } = useTranslation('calendar');

  function validateLink(text) {
    const url = extractMeetingUrl(text);
    if (!isHttpsUrl(url)) {
      return t('errors.invalid_meeting_url');
    }
    return (
      url.length <= MAX_MEETING_URL_LENGTH ||
      t('common:validation.tooLong', { limit: MAX_MEETING_URL_LENGTH })
    );
  }

  return (
    <FormField
      control={control}
      name="meetingUrl"
      label={t('book.link')}
      placeholder={t('book.linkPlaceholder')}
      hint={t('book.linkHint')}
      icon="videocam-outline"
      direction="ltr"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      enterKeyHint="done"
      rules={{ validate: validateLink }}
    />
  );
}
