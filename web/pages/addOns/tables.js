import { showToast } from '../../components';
import styles from './addOns.module.css';

export const URL_COLUMN = {
  id: 'url',
  header: 'Address',
  renderCell: ({ url }) => <p className={styles.longText}>{url}</p>,
};

export const defineActionColumn = renderActions => ({
  id: 'actions',
  header: <span className="visually-hidden">Actions</span>,
  renderCell: row => (
    <div className={`${styles.rowActions} screen-only`}>
      {renderActions(row)}
    </div>
  ),
});

/** Reports the result of a mutation that queues a delivery. */
export function showQueueResult({ error }) {
  showToast(
    error
      ? { tone: 'danger', title: 'Not sent', message: error.message }
      : { title: 'Sending', message: 'The result appears under Deliveries.' },
  );
}
