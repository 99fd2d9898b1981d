import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createStore } from '../store/createStore';
import { useDebouncedSearch } from './useDebouncedSearch';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

function renderSearch(initialQuery, runSearch) {
  const store = createStore();
  return renderHook(query => useDebouncedSearch(query, runSearch), {
    initialProps: initialQuery,
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
}

test('quick typing causes one search', async () => {
  const runSearch = jest.fn().mockResolvedValue([]);
  const { rerender } = renderSearch('Bah', runSearch);

  await advanceTime(100);
  rerender('Bahn');
  await advanceTime(1000);

  expect(runSearch.mock.calls.map(([query]) => query)).toEqual(['Bahn']);
});

test('a late reply to an earlier query is discarded', async () => {
  const delaysByQuery = { slow: 2000, fast: 10 };
  const { result, rerender } = renderSearch(
    'slow',
    query => new Promise(resolve => setTimeout(resolve, delaysByQuery[query], query)),
  );

  await advanceTime(500);
  rerender('fast');
  await advanceTime(5000);

  expect(result.current).toMatchObject({ reply: 'fast', isLoading: false });
});
