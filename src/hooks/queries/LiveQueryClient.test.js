import { QueryObserver } from '@tanstack/react-query';

import { LiveQueryClient } from './LiveQueryClient';

test('an invalidation during a first load ends with the newer data', async () => {
  const queryClient = new LiveQueryClient();
  const queryFn = jest.fn().mockResolvedValueOnce('old').mockResolvedValueOnce('new');
  const observer = new QueryObserver(queryClient, { queryKey: ['key'], queryFn, gcTime: Infinity });
  observer.subscribe(() => {});

  await queryClient.invalidateQueries();

  expect(observer.getCurrentResult().data).toBe('new');
});
