import { useListUpcomingVisitsQuery } from '../../../src/api/missions';
import { formatRelativeDate } from '../../../src/domain/formatting';
import {
  Button,
  Dialog,
  EmptyState,
  QueryState,
  Skeleton,
} from '../../components';
import { useSession } from '../../session/SessionContext';
import styles from './missions.module.css';

function StoreVisits({ storeId, onAssign }) {
  const { today } = useSession();
  const query = useListUpcomingVisitsQuery(storeId);
  return (
    <QueryState query={query} skeleton={<Skeleton rowCount={2} />}>
      {visits =>
        visits.length === 0 ? (
          <EmptyState
            icon="calendar-blank-outline"
            title="This store has no upcoming visit"
            message="Plan one in the Aislemark app, or import a file of visits."
            action={<Button to="/imports?kind=visits">Import visits</Button>}
          />
        ) : (
          <>
            <p>Choose a planned visit to this store.</p>
            <div className={styles.visits}>
              {visits.map(({ id, date, repName }) => (
                <Button
                  key={id}
                  icon="calendar-check-outline"
                  onClick={() => onAssign(id)}
                >
                  {formatRelativeDate(date, today)}{' '}
                  <span className="secondary">{repName}</span>
                </Button>
              ))}
            </div>
          </>
        )
      }
    </QueryState>
  );
}

/** Calls `onAssign` with a visit of the store `storeId`, or without one with null for each store's next. */
export function AssignDialog({ title, storeId, onAssign, onClose }) {
  const nextVisitsButton = (
    <Button data-autofocus variant="primary" onClick={() => onAssign(null)}>
      Assign to each store’s next visit
    </Button>
  );
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={!storeId && nextVisitsButton}
    >
      {storeId ? (
        <StoreVisits storeId={storeId} onAssign={onAssign} />
      ) : (
        <p>
          A mission stays here if its store has no upcoming visit. To choose a
          particular visit, select missions of one store only.
        </p>
      )}
    </Dialog>
  );
}
