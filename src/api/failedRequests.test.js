import { crashReporter, renderApp, server } from '../../test/renderApp';

test('the API client reports a failure without its body or token', async () => {
  server.onGet('/groups').reply(403, { error: { code: 'refused', message: 'Priya said no.' } });

  await renderApp();

  expect(crashReporter.reportFailedRequest).toHaveBeenCalledWith({
    method: 'GET',
    url: '/groups',
    status: 403,
    code: 'refused',
  });
});
