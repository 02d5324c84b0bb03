import { SearchField } from './Fields';
import { useUrlParams } from './useUrlParams';

/** A search field whose text is the URL's `search` parameter. */
export function UrlSearchField({ label }) {
  const [{ search = '' }, updateParams] = useUrlParams();
  return (
    <SearchField
      label={label}
      value={search}
      onChange={text => updateParams({ search: text }, { replace: true })}
    />
  );
}
