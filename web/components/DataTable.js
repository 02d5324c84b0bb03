import {
  functionalUpdate,
  rowSortingFeature,
  tableFeatures,
  useTable,
} from '@tanstack/react-table';
import styles from './DataTable.module.css';
import { Icon } from './Icon';
import { Pagination } from './Pagination';

const FEATURES = tableFeatures({ rowSortingFeature });
const SORT_STATES = {
  asc: { name: 'ascending', icon: 'arrow-up' },
  desc: { name: 'descending', icon: 'arrow-down' },
};

const defineColumn = column => ({
  id: column.id,
  // TanStack Table sorts only by columns that have an accessor.
  accessorFn: row => row,
  enableSorting: Boolean(column.isSortable),
  sortDescFirst: Boolean(column.isDescendingFirst),
  meta: column,
});

function HeaderCell({ column }) {
  const { header, isNumeric } = column.columnDef.meta;
  const sortState = SORT_STATES[column.getIsSorted()];
  return (
    <th
      scope="col"
      aria-sort={sortState?.name}
      className={isNumeric ? styles.numeric : undefined}
    >
      {column.getCanSort() ? (
        <button type="button" onClick={column.getToggleSortingHandler()}>
          {header}
          {sortState && <Icon name={sortState.icon} size={14} />}
        </button>
      ) : (
        header
      )}
    </th>
  );
}

/**
 * A table that the server sorts and pages, or a plain one without `tableState`. Each of `columns`
 * is `{ id, header, renderCell(row), isNumeric, isSortable, isDescendingFirst }`, where `id` is the
 * server's sort key. `empty` replaces a table without rows.
 */
export function DataTable({
  label,
  columns,
  rows,
  getRowId = row => row.id,
  tableState,
  totalCount,
  empty,
}) {
  const { sort, descending } = tableState?.params ?? {};
  const sorting = sort ? [{ id: sort, desc: descending }] : [];
  const table = useTable({
    features: FEATURES,
    columns: columns.map(defineColumn),
    data: rows,
    getRowId,
    manualSorting: true,
    enableSorting: Boolean(tableState),
    enableMultiSort: false,
    enableSortingRemoval: false,
    state: { sorting },
    onSortingChange(updater) {
      const [{ id, desc }] = functionalUpdate(updater, sorting);
      tableState.setSort(id, desc);
    },
  });

  return (
    <div>
      {rows.length === 0 ? (
        empty
      ) : (
        <div
          role="group"
          aria-label={label}
          tabIndex={0}
          className={styles.scroller}
        >
          <table aria-label={label} className={styles.table}>
            <thead>
              <tr>
                {table.getAllLeafColumns().map(column => (
                  <HeaderCell key={column.id} column={column} />
                ))}
              </tr>
            </thead>
            <tbody>
              {table.getRowModel().rows.map(row => (
                <tr key={row.id}>
                  {columns.map(({ id, isNumeric, renderCell }) => (
                    <td
                      key={id}
                      className={isNumeric ? styles.numeric : undefined}
                    >
                      {renderCell(row.original)}
                    </td>
                  ))}
                </tr>
              ))}
            </tbody>
          </table>
        </div>
      )}
      {tableState && (
        <Pagination tableState={tableState} totalCount={totalCount} />
      )}
    </div>
  );
}
