const MAX_FRAME_COUNT = 30;
const ERROR_TYPE_PATTERN = /^[A-Za-z]\w{0,63}$/;
// "at render (address at /data/app/index.android.bundle:1:2345)", or a location alone.
const FRAME_PATTERN = /^\s+at (?:([\w$.<>]{1,80}) )?.*:(\d+):(\d+)\)?$/;

/**
 * Returns the type and the stack frames of `error`. The message and the frames' file paths are
 * dropped, because they can hold customer text and server addresses. A frame's position in the
 * bundle is enough to look it up in the source map.
 */
export function anonymizeError(error) {
  if (!(error instanceof Error)) {
    return { errorType: 'NonError', stackFrames: [] };
  }
  const stackFrames = (error.stack ?? '')
    .split('\n')
    .slice(error.message.split('\n').length)
    .map((line) => line.match(FRAME_PATTERN))
    .filter(Boolean)
    .slice(0, MAX_FRAME_COUNT)
    .map(([, functionName = 'anonymous', line, column]) => `${functionName}@${line}:${column}`);
  return { errorType: ERROR_TYPE_PATTERN.test(error.name) ? error.name : 'Error', stackFrames };
}
