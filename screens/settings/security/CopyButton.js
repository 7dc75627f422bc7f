import { setStringAsync } from 'expo-clipboard';

import Button from '../../../components/Button';
import { showSuccessToast } from '../../../utils/toast';

export default function CopyButton({ text, successMessage, ...buttonProps }) {
  async function copyText() {
    await setStringAsync(text);
    showSuccessToast(successMessage);
  }

  return <Button variant="secondary" icon="copy-outline" onPress={copyText} {...buttonProps} />;
}
