import { listAnswerSections } from '../../../src/domain/answerSections';
import { formatCount } from '../../../src/domain/formatting';
import {
  labelPhotos,
  listPhotoReferenceKeys,
} from '../../../src/domain/photos';
import { listPhotos } from '../../../src/domain/visitDocument';
import { Card, Chip, PhotoGrid } from '../../components';
import { useSession } from '../../session/SessionContext';
import styles from './visit.module.css';

export function VisitPhotos({ visitDocument, photos }) {
  const describedPhotos = labelPhotos(photos, visitDocument).map(photo => ({
    ...photo,
    referenceImageKeys: listPhotoReferenceKeys(photo, visitDocument),
  }));
  return (
    photos.length > 0 && (
      <Card title="Photos">
        <PhotoGrid photos={describedPhotos} />
      </Card>
    )
  );
}

function AnswerRow({ row, visitDocument }) {
  const {
    title,
    details,
    text,
    value,
    verdict,
    overrideChip,
    photoOwner,
    isHeading,
  } = row;
  const isPhotoAnswer = photoOwner && !text && !value && !verdict;
  const result = isPhotoAnswer
    ? formatCount(listPhotos(visitDocument, photoOwner).length, 'photo')
    : value;
  return (
    <li className={isHeading ? styles.categoryRow : undefined}>
      <div>
        {title} <span className="secondary">{details}</span>
        {text && <p className={styles.quote}>{text}</p>}
        {overrideChip && (
          <p>
            <Chip {...overrideChip} />
          </p>
        )}
      </div>
      {verdict && <Chip {...verdict} />}
      {result && <span className={styles.value}>{result}</span>}
    </li>
  );
}

/** Every answer of `visitDocument`, in a card for each task. */
export function VisitAnswers({ visitDocument }) {
  const { currency } = useSession().organization;
  return (
    <div className={styles.sections}>
      {listAnswerSections(visitDocument, currency).map(
        ({ id, title, summary, rows }) => (
          <Card key={id} isFlush title={title}>
            <p className={`${styles.summary} secondary`}>{summary}</p>
            <ul className={styles.answers}>
              {rows.map(row => (
                <AnswerRow
                  key={row.id}
                  row={row}
                  visitDocument={visitDocument}
                />
              ))}
            </ul>
          </Card>
        ),
      )}
    </div>
  );
}
