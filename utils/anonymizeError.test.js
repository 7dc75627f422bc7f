import { anonymizeError } from './anonymizeError';

function createError(message, frames) {
  const error = new TypeError(message);
  error.stack = [`TypeError: ${message}`, ...frames.map((frame) => `    at ${frame}`)].join('\n');
  return error;
}

test('keeps the type, function names and bundle positions', () => {
  const error = createError('failed', [
    'TicketRow (address at /data/app/index.android.bundle:1:2345)',
    'map (native)',
    'http://192.0.2.7:8081/index.bundle?platform=ios:80:12',
  ]);

  expect(anonymizeError(error)).toEqual({
    errorType: 'TypeError',
    stackFrames: ['TicketRow@1:2345', 'anonymous@80:12'],
  });
});

test('drops a message that itself looks like a stack', () => {
  const error = createError('Maya wrote:\n    at maya.okafor (home:10:30)', ['render (app:1:2)']);

  expect(anonymizeError(error).stackFrames).toEqual(['render@1:2']);
});

test('drops a thrown value that is not an Error', () => {
  expect(anonymizeError('maya@example.com')).toEqual({ errorType: 'NonError', stackFrames: [] });
});
