import { useState } from 'react';
import { Link } from 'react-router';
import { useListFormResponsesQuery } from '../../../src/api/answerReports';
import { formatAnswer, isBlankAnswer } from '../../../src/domain/formAnswers';
import { formatCount, formatDate } from '../../../src/domain/formatting';
import {
  Button,
  Card,
  DataTable,
  FlagChips,
  PhotoViewer,
  QueryState,
} from '../../components';
import { PhotoOrigin } from '../photos/PhotoOrigin';
import styles from './forms.module.css';

const NO_ANSWER = <span className="secondary">–</span>;

const VISIT_COLUMNS = [
  {
    id: 'date',
    header: 'Visit',
    isDescendingFirst: true,
    renderCell: ({ visit }) => (
      <Link to={`/visits/${visit.id}`} className={styles.date}>
        {formatDate(visit.date)}
      </Link>
    ),
  },
  {
    id: 'storeName',
    header: 'Store',
    renderCell: ({ visit }) => (
      <div className={styles.name}>
        {visit.storeName}{' '}
        {visit.flags.length > 0 && <FlagChips flags={visit.flags} />}
      </div>
    ),
  },
  {
    id: 'repName',
    header: 'Rep',
    renderCell: ({ visit }) => (
      <div className={styles.name}>{visit.repName}</div>
    ),
  },
].map(column => ({ ...column, isSortable: true }));

const listFieldPhotos = (field, { photos }) =>
  photos.filter(photo => photo.ownerKey === field.id);

function Answer({ field, response, onOpenPhoto }) {
  const photos = listFieldPhotos(field, response);
  const answer = response.answers[field.id];
  if (photos.length > 0) {
    return (
      <Button
        variant="text"
        icon="image-outline"
        onClick={() => onOpenPhoto(photos[0].id)}
      >
        {formatCount(photos.length, 'photo')}
      </Button>
    );
  }
  return isBlankAnswer(answer) ? (
    NO_ANSWER
  ) : (
    <div className={styles[field.type]}>{formatAnswer(field, answer)}</div>
  );
}

function Responses({ page: { fields, items, totalCount }, tableState }) {
  const [photoId, setPhotoId] = useState(null);
  const fieldColumns = fields.map(field => ({
    id: `field ${field.id}`,
    header: <div className={styles.fieldHeader}>{field.label}</div>,
    isNumeric: field.type === 'number',
    renderCell: response => (
      <Answer field={field} response={response} onOpenPhoto={setPhotoId} />
    ),
  }));
  const photos = items.flatMap(response =>
    fields.flatMap(field =>
      listFieldPhotos(field, response).map(photo => ({
        ...photo,
        label: field.label,
        visit: response.visit,
      })),
    ),
  );
  return (
    <>
      <DataTable
        label="Responses"
        columns={[...VISIT_COLUMNS, ...fieldColumns]}
        rows={items}
        getRowId={({ visit }) => visit.id}
        tableState={tableState}
        totalCount={totalCount}
      />
      <PhotoViewer
        photos={photos}
        photoId={photoId}
        onSelect={setPhotoId}
        onClose={() => setPhotoId(null)}
        renderDetails={({ visit }) => <PhotoOrigin visit={visit} />}
      />
    </>
  );
}

export function ResponseTable({ formFilter, tableState }) {
  const query = useListFormResponsesQuery({
    ...formFilter,
    ...tableState.params,
  });
  return (
    <Card isFlush title="Responses">
      <QueryState query={query}>
        {page => <Responses page={page} tableState={tableState} />}
      </QueryState>
    </Card>
  );
}
