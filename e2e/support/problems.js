const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];
const NETWORK_PROTOCOLS = ['http:', 'https:', 'ws:', 'wss:'];
// Chromium itself logs each refused or unanswered request, which tests cause on purpose.
const BROWSER_NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

function isExternalUrl({ protocol, hostname }) {
  return NETWORK_PROTOCOLS.includes(protocol) && !LOOPBACK_HOSTNAMES.includes(hostname);
}

/** Appends to `problems` each console error, exception, server failure and external request. */
export async function collectProblems(context, problems) {
  context.on('console', (message) => {
    if (message.type() === 'error' && !BROWSER_NETWORK_LOG_PATTERN.test(message.text())) {
      problems.push(`console error: ${message.text()}`);
    }
  });
  context.on('weberror', (webError) => problems.push(`uncaught: ${webError.error().stack}`));
  context.on('response', async (response) => {
    // A stubbed response has no server address.
    if (response.status() >= 500 && (await response.serverAddr().catch(() => null))) {
      problems.push(`status ${response.status()} from ${response.url()}`);
    }
  });
  await context.route(isExternalUrl, (route) => {
    problems.push(`request to another host: ${route.request().url()}`);
    return route.abort();
  });
}
