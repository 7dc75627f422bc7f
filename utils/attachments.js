import findKey from 'lodash/findKey';

import {
  ACCEPTED_MIME_TYPES,
  MAX_FILE_COUNT,
  MAX_FILE_SIZE_BYTES,
  MIME_TYPES_BY_KIND,
  UNKNOWN_MIME_TYPE,
} from '../constants/attachments';

export function getFileKind({ mime }) {
  return findKey(MIME_TYPES_BY_KIND, (mimeTypes) => mimeTypes.includes(mime)) ?? 'text';
}

export function isImage(file) {
  return getFileKind(file) === 'image';
}

/** Returns the server's error code for adding `file` to `fileCount` others, or undefined if it is acceptable. */
export function findRefusalCode({ mime, sizeBytes }, fileCount) {
  if (fileCount >= MAX_FILE_COUNT) {
    return 'too_many_attachments';
  }
  if (mime !== UNKNOWN_MIME_TYPE && !ACCEPTED_MIME_TYPES.includes(mime)) {
    return 'attachment_type_unsupported';
  }
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    return 'attachment_too_large';
  }
  return sizeBytes === 0 ? 'attachment_empty' : undefined;
}

/** Reports whether an upload failed because of the file itself, so that a retry cannot succeed. */
export function isFileRefusal(error) {
  return ['attachment_type_unsupported', 'attachment_too_large', 'attachment_empty'].includes(
    error.code,
  );
}

/** The signed URL changes with each response, so the image cache is keyed by id. */
export function getImageSource({ id, url }) {
  return { uri: url, cacheKey: id };
}

export function getThumbnailSource({ id, thumbnailUrl }) {
  return getImageSource({ id: `${id}-thumbnail`, url: thumbnailUrl });
}
