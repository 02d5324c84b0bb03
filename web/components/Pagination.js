import { useEffect, useEffectEvent } from 'react';
import { formatNumber } from '../../src/domain/formatting';
import { IconButton } from './Button';
import styles from './DataTable.module.css';

/** The pager of a list. `tableState` comes from `useTableState`. */
export function Pagination({ tableState, totalCount }) {
  const { pageIndex, pageSize, setPageIndex } = tableState;
  const lastPageIndex = Math.max(0, Math.ceil(totalCount / pageSize) - 1);
  const isPastEnd = pageIndex > lastPageIndex;
  const openLastPage = useEffectEvent(() =>
    setPageIndex(lastPageIndex, { replace: true }),
  );
  useEffect(() => {
    if (isPastEnd) {
      openLastPage();
    }
  }, [isPastEnd]);

  if (lastPageIndex === 0 || isPastEnd) {
    return null;
  }
  const offset = pageIndex * pageSize;
  return (
    <nav aria-label="Pagination" className={styles.pagination}>
      <span className="secondary">
        {formatNumber(offset + 1)}–
        {formatNumber(Math.min(offset + pageSize, totalCount))} of{' '}
        {formatNumber(totalCount)}
      </span>
      <IconButton
        icon="chevron-left"
        label="Previous page"
        disabled={pageIndex === 0}
        onClick={() => setPageIndex(pageIndex - 1)}
      />
      <IconButton
        icon="chevron-right"
        label="Next page"
        disabled={pageIndex === lastPageIndex}
        onClick={() => setPageIndex(pageIndex + 1)}
      />
    </nav>
  );
}
