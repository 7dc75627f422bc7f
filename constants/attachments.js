// The server enforces the same limits, and checks the type by content.
export const MAX_FILE_COUNT = 10;
export const MAX_FILE_SIZE_MEGABYTES = 20;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MEGABYTES * 1024 * 1024;

/** The accepted MIME types of each kind of file. */
export const MIME_TYPES_BY_KIND = {
  image: [
    'image/jpeg',
    'image/png',
    'image/gif',
    'image/webp',
    'image/heic',
    'image/heif',
    'image/avif',
    'image/bmp',
  ],
  // Android cannot draw TIFF, so it opens through the system.
  scan: ['image/tiff'],
  pdf: ['application/pdf'],
  document: [
    'application/msword',
    'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    'application/vnd.oasis.opendocument.text',
    'application/rtf',
    'text/rtf',
  ],
  spreadsheet: [
    'application/vnd.ms-excel',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    'application/vnd.oasis.opendocument.spreadsheet',
    'text/csv',
    'text/comma-separated-values',
    'text/tab-separated-values',
  ],
  presentation: [
    'application/vnd.ms-powerpoint',
    'application/vnd.openxmlformats-officedocument.presentationml.presentation',
    'application/vnd.oasis.opendocument.presentation',
  ],
  text: ['text/plain', 'text/markdown', 'application/json'],
};

export const ACCEPTED_MIME_TYPES = Object.values(MIME_TYPES_BY_KIND).flat();

/** The type of a file that the phone cannot identify. The server decides whether to accept it. */
export const UNKNOWN_MIME_TYPE = 'application/octet-stream';
