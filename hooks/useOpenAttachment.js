import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../api/ApiError';
import { getAttachment } from '../api/attachments';
import { useServices } from '../context/ServicesProvider';
import { getErrorMessage } from '../i18n/errorMessage';
import { showErrorToast } from '../utils/toast';

/** A mutation that opens `attachment` through the system. */
export function useOpenAttachment({ id, name }) {
  const { t } = useTranslation('ticket');
  const { files } = useServices();

  return useMutation({
    // The signed URL in a cached thread may have expired.
    mutationFn: async () => files.openAttachment(await getAttachment(id)),
    onError: (error) =>
      showErrorToast(
        error instanceof ApiError ? getErrorMessage(error) : t('files.openFailed', { name }),
      ),
  });
}
