import { useSearchParams } from 'react-router';

/**
 * Returns the URL's query parameters as an object, and a function that merges changes into them.
 * A null or empty value removes its parameter, and any change returns a table to its first page.
 */
export function useUrlParams() {
  const [searchParams, setSearchParams] = useSearchParams();
  const params = Object.fromEntries(searchParams);

  function updateParams(changes, { replace = false } = {}) {
    const entries = Object.entries({ ...params, page: null, ...changes });
    setSearchParams(
      entries.filter(([, value]) => (value ?? '') !== ''),
      { replace, preventScrollReset: true },
    );
  }

  return [params, updateParams];
}
