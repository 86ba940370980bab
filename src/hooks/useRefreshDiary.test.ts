import { useQuery } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { QueryProvider } from '@/providers/QueryProvider';

import { useRefreshDiary } from './useRefreshDiary';

jest.useFakeTimers();

function renderQuery(queryFn) {
  return renderHook(
    (queryKey) => ({
      data: useQuery({ queryKey, queryFn }).data,
      refreshDiary: useRefreshDiary(),
    }),
    { wrapper: QueryProvider, initialProps: ['today'] },
  );
}

it('restarts a first load that began before the write', async () => {
  let finishFirstLoad;
  const readTotal = jest
    .fn(async () => 'after the write')
    .mockReturnValueOnce(new Promise((resolve) => (finishFirstLoad = resolve)));
  const { result } = await renderQuery(readTotal);

  await act(() => result.current.refreshDiary());
  await act(() => finishFirstLoad('before the write'));

  expect(result.current.data).toBe('after the write');
});

it('drops the result of a query that no screen uses', async () => {
  const readTotal = jest
    .fn(() => new Promise(() => undefined))
    .mockResolvedValueOnce('before the write');
  const { result, rerender } = await renderQuery(readTotal);
  await rerender(['yesterday']);

  await act(() => result.current.refreshDiary());
  await rerender(['today']);

  expect(result.current.data).toBeUndefined();
});
