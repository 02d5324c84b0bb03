import { useState } from 'react';
import { zDeliveryStatus } from '../../../src/api/generated/schemas';
import {
  useListDeliveriesQuery,
  useResendDeliveryMutation,
} from '../../../src/api/integrations';
import { formatDateTime } from '../../../src/domain/formatting';
import {
  Button,
  Card,
  Chip,
  DataTable,
  Dialog,
  EmptyState,
  QueryState,
  SegmentedControl,
  useTableState,
  useUrlParams,
} from '../../components';
import styles from './addOns.module.css';
import { DELIVERY_STATUS_LABELS, getLabel } from './labels';
import { defineActionColumn, showQueueResult, URL_COLUMN } from './tables';

const PAGE_SIZE = 20;
// An attempt sends no live update, which would reach every supervisor's phone too.
const POLL_INTERVAL_MS = 3000;
const STATUS_OPTIONS = [
  { value: '', label: 'All' },
  ...Object.entries(DELIVERY_STATUS_LABELS).map(([value, { label }]) => ({
    value,
    label,
  })),
];

function LastResult({ delivery }) {
  const { responseStatus, errorMessage, nextAttemptAt } = delivery;
  const parts = [responseStatus && `HTTP ${responseStatus}`, errorMessage];
  return (
    <div className={styles.longText}>
      {parts.filter(Boolean).join(' · ') || 'Not sent yet'}
      {errorMessage && nextAttemptAt && (
        <p className="secondary">
          Next attempt {formatDateTime(nextAttemptAt)}
        </p>
      )}
    </div>
  );
}

const COLUMNS = [
  {
    id: 'event',
    header: 'Event',
    renderCell: ({ eventType, createdAt }) => (
      <>
        {getLabel(eventType)}
        <p className="secondary">{formatDateTime(createdAt)}</p>
      </>
    ),
  },
  URL_COLUMN,
  {
    id: 'status',
    header: 'Status',
    renderCell: ({ status }) => <Chip {...DELIVERY_STATUS_LABELS[status]} />,
  },
  {
    id: 'result',
    header: 'Last result',
    renderCell: delivery => <LastResult delivery={delivery} />,
  },
  {
    id: 'attemptCount',
    header: 'Attempts',
    isNumeric: true,
    renderCell: ({ attemptCount }) => attemptCount,
  },
];

function DeliveryDialog({ delivery, onClose }) {
  return (
    <Dialog title={getLabel(delivery.eventType)} onClose={onClose}>
      <p className="secondary">webhook-id: {delivery.id}</p>
      <pre
        role="group"
        aria-label="Request body"
        tabIndex={0}
        className={styles.payload}
      >
        {JSON.stringify(JSON.parse(delivery.body), null, 2)}
      </pre>
    </Dialog>
  );
}

export function DeliveriesCard() {
  const [params, updateParams] = useUrlParams();
  const status = zDeliveryStatus.safeParse(params.status).data;
  const tableState = useTableState({ pageSize: PAGE_SIZE });
  const { offset, limit } = tableState.params;
  const query = useListDeliveriesQuery(
    { status, offset, limit },
    { pollingInterval: POLL_INTERVAL_MS },
  );
  const [resendDelivery] = useResendDeliveryMutation();
  const [selectedDelivery, setSelectedDelivery] = useState(null);
  const actionColumn = defineActionColumn(delivery => (
    <>
      <Button variant="text" onClick={() => setSelectedDelivery(delivery)}>
        View
      </Button>
      <Button
        variant="text"
        onClick={() => resendDelivery(delivery.id).then(showQueueResult)}
      >
        Resend
      </Button>
    </>
  ));

  return (
    <Card
      isFlush
      title="Deliveries"
      actions={
        <SegmentedControl
          label="Status"
          options={STATUS_OPTIONS}
          value={status ?? ''}
          onChange={value => updateParams({ status: value })}
        />
      }
    >
      <QueryState query={query}>
        {({ items, totalCount }) => (
          <DataTable
            label="Deliveries"
            columns={[...COLUMNS, actionColumn]}
            rows={items}
            tableState={tableState}
            totalCount={totalCount}
            empty={
              <EmptyState
                icon="send-outline"
                title={status ? 'No deliveries match' : 'No deliveries yet'}
                message="Events stay here for 30 days. Choose Send test to try a webhook."
              />
            }
          />
        )}
      </QueryState>
      {selectedDelivery && (
        <DeliveryDialog
          delivery={selectedDelivery}
          onClose={() => setSelectedDelivery(null)}
        />
      )}
    </Card>
  );
}
