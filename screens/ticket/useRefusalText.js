import { useTranslation } from 'react-i18next';

import { MAX_FILE_COUNT, MAX_FILE_SIZE_MEGABYTES } from '../../constants/attachments';
import { isolateText } from '../../utils/bidi';

/** Returns a function that gives the `title` and `message` for a refused file. */
export function useRefusalText() {
  const { t } = useTranslation('ticket');

  return ({ name, code }) => ({
    title: name && t('files.notAttached', { name: isolateText(name) }),
    message: t(`files.refusal.${code}`, {
      sizeLimit: MAX_FILE_SIZE_MEGABYTES,
      countLimit: MAX_FILE_COUNT,
    }),
  });
}
