import { useState } from 'react';
import { Link } from 'react-router';
import { useGetVisitReportQuery } from '../../../src/api/reports';
import { formatDate, formatStoreCode } from '../../../src/domain/formatting';
import {
  describeEstimate,
  describeRepCount,
  describeReportedStock,
  formatLostSales,
  SOLD_OUT_LABEL,
} from '../../../src/domain/phantomStock';
import { labelPhotos } from '../../../src/domain/photos';
import {
  Card,
  Chip,
  DataTable,
  FlagChips,
  PhotoThumbnail,
  PhotoViewer,
} from '../../components';
import { useReportFilter } from '../../filter/useReportFilter';
import { useSession } from '../../session/SessionContext';
import styles from './phantomStock.module.css';

function Cell({ detail, className, children }) {
  return (
    <div className={className}>
      {children}
      <p className="secondary">{detail}</p>
    </div>
  );
}

function CasePhotos({ stockCase }) {
  const [photoId, setPhotoId] = useState(null);
  // The facing markers are in the visit's document, which only the open viewer loads.
  const { currentData: report } = useGetVisitReportQuery(stockCase.visit.id, {
    skip: photoId === null,
  });
  const photos = labelPhotos(stockCase.photos);
  if (photos.length === 0) {
    return <span className="secondary">No photo</span>;
  }
  return (
    <>
      <PhotoThumbnail
        isCompact
        photo={photos[0]}
        onClick={() => setPhotoId(photos[0].id)}
      />
      <PhotoViewer
        photos={labelPhotos(stockCase.photos, report?.document)}
        photoId={photoId}
        onSelect={setPhotoId}
        onClose={() => setPhotoId(null)}
      />
    </>
  );
}

const listColumns = (currency, getFilteredPath) => [
  {
    id: 'photos',
    header: 'Shelf',
    renderCell: stockCase => <CasePhotos stockCase={stockCase} />,
  },
  {
    id: 'product',
    header: 'Product',
    renderCell: ({ productName, productSku, mayHaveSoldOut, visit }) => (
      <div className={styles.product}>
        <Cell className={styles.name} detail={productSku}>
          <strong>{productName}</strong>
        </Cell>
        {mayHaveSoldOut && <Chip {...SOLD_OUT_LABEL} />}
        {visit.flags.length > 0 && <FlagChips flags={visit.flags} />}
      </div>
    ),
  },
  {
    id: 'store',
    header: 'Store',
    renderCell: ({ visit: { storeId, storeName, storeCode, groupName } }) => (
      <Cell
        className={styles.name}
        detail={[formatStoreCode(storeCode), groupName]
          .filter(Boolean)
          .join(' · ')}
      >
        <Link to={getFilteredPath(`/stores/${storeId}`)}>{storeName}</Link>
      </Cell>
    ),
  },
  {
    id: 'reported',
    header: 'Retailer’s file',
    renderCell: stockCase => (
      <Cell className={styles.figure} detail={formatDate(stockCase.periodEnd)}>
        <strong>{describeReportedStock(stockCase)}</strong>
      </Cell>
    ),
  },
  {
    id: 'found',
    header: 'Rep’s visit',
    renderCell: ({ visit, ...stockCase }) => (
      <Cell
        className={styles.figure}
        detail={
          <Link
            to={getFilteredPath(`/visits/${visit.id}`)}
            title={visit.repName}
          >
            {formatDate(visit.date)}
          </Link>
        }
      >
        <strong className={styles.missing}>
          {describeRepCount(stockCase)}
        </strong>
      </Cell>
    ),
  },
  {
    id: 'lostSales',
    header: 'Lost sales',
    isNumeric: true,
    renderCell: stockCase => (
      <Cell detail={describeEstimate(stockCase, currency)}>
        <strong>{formatLostSales(stockCase.lostSales, currency)}</strong>
      </Cell>
    ),
  },
];

export function CasesCard({ report: { items, totalCount }, tableState }) {
  const { currency } = useSession().organization;
  const { getFilteredPath } = useReportFilter();
  return (
    <Card isFlush title="Cases, largest first">
      <DataTable
        label="Cases"
        columns={listColumns(currency, getFilteredPath)}
        rows={items}
        tableState={tableState}
        totalCount={totalCount}
      />
    </Card>
  );
}
