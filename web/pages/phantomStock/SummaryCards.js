import { Link } from 'react-router';
import { getPhantomStockDownload } from '../../../src/api/phantomStock';
import { formatCount } from '../../../src/domain/formatting';
import {
  describeCaseCounts,
  formatLostSales,
  PHANTOM_STOCK_METHOD,
  UNGROUPED_STORES,
} from '../../../src/domain/phantomStock';
import { Button, Card, useDownload } from '../../components';
import { useReportFilter } from '../../filter/useReportFilter';
import { useSession } from '../../session/SessionContext';
import styles from './phantomStock.module.css';

export function TotalsCard({ totals: { lostSales, unestimatedCount } }) {
  const { currency } = useSession().organization;
  return (
    <Card title="Estimated lost sales">
      <p className={styles.total}>{formatLostSales(lostSales, currency)}</p>
      {lostSales !== null && unestimatedCount > 0 && (
        <p>
          Leaves out {formatCount(unestimatedCount, 'case')} without sales
          figures or a price.
        </p>
      )}
      <p className="secondary">
        {PHANTOM_STOCK_METHOD} Each case counts one period’s sales at the
        suggested price.
      </p>
    </Card>
  );
}

function ExportButton({ title, icon, extension, group, filter }) {
  const [download, isDownloading] = useDownload();
  return (
    <Button
      icon={icon}
      aria-label={`${title} for ${group.name}`}
      isBusy={isDownloading}
      onClick={() =>
        download(getPhantomStockDownload(filter, extension, group))
      }
    >
      {title}
    </Button>
  );
}

function GroupItem({ group, filter }) {
  const { currency } = useSession().organization;
  const { getFilteredPath } = useReportFilter();
  const fileProps = { group, filter };
  return (
    <li>
      <div className={styles.name}>
        {group.id === null ? (
          <strong>{UNGROUPED_STORES.name}</strong>
        ) : (
          <Link to={getFilteredPath('/phantom-stock', { groupId: group.id })}>
            {group.name}
          </Link>
        )}
        <p className="secondary">{describeCaseCounts(group)}</p>
      </div>
      <strong>{formatLostSales(group.lostSales, currency)}</strong>
      <div className={`${styles.files} screen-only`}>
        {group.id === null ? (
          <p className="secondary">{UNGROUPED_STORES.hint}</p>
        ) : (
          <>
            <ExportButton
              title="Printable page"
              icon="printer-outline"
              extension="html"
              {...fileProps}
            />
            <ExportButton
              title="CSV"
              icon="tray-arrow-down"
              extension="csv"
              {...fileProps}
            />
          </>
        )}
      </div>
    </li>
  );
}

/** Each store group's totals, with the files that hold only its cases. */
export function GroupsCard({ groups, filter }) {
  return (
    <Card isFlush title="Send to a buyer">
      <ul className={styles.groups}>
        {groups.map(group => (
          <GroupItem key={group.id} group={group} filter={filter} />
        ))}
      </ul>
    </Card>
  );
}
