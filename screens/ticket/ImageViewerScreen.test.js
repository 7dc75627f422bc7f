import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fakeApi } from '../../test/fakeApi';
import { renderScreen } from '../../test/render';
import { createAttachment, pressControl } from '../../test/ticketScreen';
import ImageViewerScreen from './ImageViewerScreen';

const attachment = createAttachment({ name: 'photo.jpg', mime: 'image/jpeg' });

test('loads a failed image again on Retry', async () => {
  renderScreen(ImageViewerScreen, { params: { attachment } });
  fireEvent(screen.getByLabelText('photo.jpg'), 'error', { nativeEvent: { error: 'timeout' } });
  expect(screen.getByText('Couldn’t load this image.')).toBeOnTheScreen();

  await pressControl('Retry');

  expect(screen.getByLabelText('photo.jpg')).toBeOnTheScreen();
});

test('hands the image to another app', async () => {
  fakeApi.on('GET /attachments/attachment-1', attachment);
  const { services } = renderScreen(ImageViewerScreen, { params: { attachment } });

  await pressControl('Open in another app');

  await waitFor(() => expect(services.files.openedAttachments).toEqual([attachment]));
});
