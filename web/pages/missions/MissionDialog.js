import { useState } from 'react';
import { Link } from 'react-router';
import { useGetMissionQuery } from '../../../src/api/missions';
import {
  formatDate,
  formatDateTime,
  formatMoney,
} from '../../../src/domain/formatting';
import {
  MISSION_RULE_LABELS,
  MISSION_STATUS_LABELS,
} from '../../../src/domain/labels';
import { describeMissionVisit } from '../../../src/domain/missions';
import {
  Chip,
  Dialog,
  Notice,
  PhotoThumbnail,
  PhotoViewer,
  QueryState,
} from '../../components';
import { useSession } from '../../session/SessionContext';
import styles from './missions.module.css';

function MissionFacts({ mission }) {
  const { currency } = useSession().organization;
  const { status, visit, productName, productSku, salesAtRisk } = mission;
  const facts = {
    Store: <Link to={`/stores/${mission.storeId}`}>{mission.storeName}</Link>,
    Product: productName && `${productName} · ${productSku}`,
    Why: mission.reason,
    'What to do': mission.requiredAction,
    Photo: mission.requiresPhoto ? 'Required' : 'Optional',
    'Sales at risk':
      salesAtRisk === null ? 'No estimate' : formatMoney(salesAtRisk, currency),
    'Period ended': formatDate(mission.periodEnd),
    'Assigned to': status === 'assigned' && describeMissionVisit(visit),
  };
  return (
    <dl className={styles.facts}>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div key={label}>
            <dt className="secondary">{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}

function MissionResult({ result: { visit, done, note }, photos, onOpenPhoto }) {
  return (
    <>
      <Notice
        tone={done ? 'success' : 'warning'}
        action={<Link to={`/visits/${visit.id}`}>Open visit</Link>}
      >
        <strong>
          {done ? 'Completed' : 'Not done'} · {describeMissionVisit(visit)}
        </strong>
        {note && <p>{note}</p>}
      </Notice>
      {photos.length > 0 && (
        <div className={styles.photos}>
          {photos.map(photo => (
            <PhotoThumbnail
              key={photo.id}
              photo={photo}
              onClick={() => onOpenPhoto(photo.id)}
            />
          ))}
        </div>
      )}
    </>
  );
}

/** A mission with the rep's newest answer. */
export function MissionDialog({ missionId, onClose }) {
  const query = useGetMissionQuery(missionId);
  const [photoId, setPhotoId] = useState(null);
  const photos = (query.data?.result?.photos ?? []).map(photo => ({
    ...photo,
    label: formatDateTime(photo.takenAt),
  }));

  // The viewer is a sibling, because a dialog takes the Escape key from those inside it.
  return (
    <>
      <Dialog title={query.data?.title ?? 'Mission'} onClose={onClose}>
        <QueryState query={query}>
          {mission => (
            <>
              <p>
                <Chip {...MISSION_RULE_LABELS[mission.rule]} />{' '}
                <Chip {...MISSION_STATUS_LABELS[mission.status]} />
              </p>
              {mission.result && (
                <MissionResult
                  result={mission.result}
                  photos={photos}
                  onOpenPhoto={setPhotoId}
                />
              )}
              <MissionFacts mission={mission} />
            </>
          )}
        </QueryState>
      </Dialog>
      <PhotoViewer
        photos={photos}
        photoId={photoId}
        onSelect={setPhotoId}
        onClose={() => setPhotoId(null)}
      />
    </>
  );
}
