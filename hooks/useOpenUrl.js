import { useServices } from '../context/ServicesProvider';
import { showErrorToast } from '../utils/toast';

/** Returns a function that opens `url` in another app, or shows `failureMessage` if none handles it. */
export function useOpenUrl() {
  const { links } = useServices();
  return (url, failureMessage) => links.openUrl(url).catch(() => showErrorToast(failureMessage));
}
