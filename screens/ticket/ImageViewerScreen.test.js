import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fakeApi } from '../../test/fakeApi';
import { renderScreen } from '../../test/render';
import { createAttachment, pressControl } from '../../test/ticketScreen';
import ImageViewerScreen from './ImageViewerScreen';

const attachment = createAttachment({ name: 'photo.jpg', mime: 'image/jpeg' });

test('loads a failed image from a new signed URL on Retry', async () => {
  fakeApi.on('GET /attachments/attachment-1', {
    ...attachment,
    url: 'https://help.example/renewed',
  });
  renderScreen(ImageViewerScreen, { params: { attachment } });
  fireEvent(screen.getByLabelText('photo.jpg'), 'error', { nativeEvent: { error: 'timeout' } });
  expect(screen.getByText('Couldn’t load this image.')).toBeOnTheScreen();

  await pressControl('Retry');

  const image = await screen.findByLabelText('photo.jpg');
  expect(JSON.stringify(image.props.source)).toContain('/renewed');
});

test('hands the image to another app', async () => {
  fakeApi.on('GET /attachments/attachment-1', attachment);
  const { services } = renderScreen(ImageViewerScreen, { params: { attachment } });

  await pressControl('Open in another app');

  await waitFor(() => expect(services.files.openedAttachments).toEqual([attachment]));
});
