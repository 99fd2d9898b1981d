import { useState } from 'react';
import { useDebouncedSearch } from './useDebouncedSearch';

/**
 * Pages through `fetchPage({ query, cursor, signal })`, which resolves to `{ results, nextCursor }`.
 * `search` is the state of the first page; `nextPageStatus` is `idle`, `loading` or `failed`.
 */
export function usePagedSearch(query, fetchPage) {
  const search = useDebouncedSearch(query, (text, signal) => fetchPage({ query: text, signal }));

  // Further pages count only as long as the first page that they continue is shown.
  const firstPage = search.reply;
  const [continuation, setContinuation] = useState(null);
  const { pages, status } =
    firstPage && continuation?.pages[0] === firstPage
      ? continuation
      : { pages: firstPage ? [firstPage] : [], status: 'idle' };

  async function loadNextPage() {
    const cursor = pages[pages.length - 1]?.nextCursor;
    if (!cursor || search.isLoading || status === 'loading') {
      return;
    }
    const request = { pages, status: 'loading' };
    setContinuation(request);
    const outcome = await fetchPage({ query, cursor }).then(
      page => ({ pages: [...pages, page], status: 'idle' }),
      () => ({ pages, status: 'failed' }),
    );
    setContinuation(current => (current === request ? outcome : current));
  }

  return {
    search,
    results: pages.flatMap(page => page.results),
    nextPageStatus: status,
    loadNextPage,
  };
}
