import { useState } from 'react';
import {
  useDeleteWebhookMutation,
  useSendTestEventMutation,
} from '../../../src/api/integrations';
import { formatDateTime } from '../../../src/domain/formatting';
import {
  Button,
  Card,
  Chip,
  DataTable,
  EmptyState,
  QueryState,
  Skeleton,
} from '../../components';
import styles from './addOns.module.css';
import { getLabel } from './labels';
import { NewWebhookDialog } from './NewWebhookDialog';
import { RemovalDialog } from './RemovalDialog';
import { defineActionColumn, showQueueResult, URL_COLUMN } from './tables';

const COLUMNS = [
  URL_COLUMN,
  {
    id: 'events',
    header: 'Events',
    renderCell: ({ events }) => (
      <div className={styles.chips}>
        {events.map(event => (
          <Chip key={event} tone="info" label={getLabel(event)} />
        ))}
      </div>
    ),
  },
  {
    id: 'createdAt',
    header: 'Added',
    renderCell: ({ createdAt }) => formatDateTime(createdAt),
  },
];

export function WebhooksCard({ query }) {
  const [deleteWebhook] = useDeleteWebhookMutation();
  const [sendTestEvent] = useSendTestEventMutation();
  const [isCreating, setIsCreating] = useState(false);
  const [selectedWebhook, setSelectedWebhook] = useState(null);
  const actionColumn = defineActionColumn(webhook => (
    <>
      <Button
        variant="text"
        aria-label={`Send test to ${webhook.url}`}
        onClick={() => sendTestEvent(webhook.id).then(showQueueResult)}
      >
        Send test
      </Button>
      <Button
        variant="text"
        aria-label={`Delete ${webhook.url}`}
        onClick={() => setSelectedWebhook(webhook)}
      >
        Delete
      </Button>
    </>
  ));

  return (
    <Card
      isFlush
      title="Webhooks"
      actions={
        <Button icon="plus" onClick={() => setIsCreating(true)}>
          New webhook
        </Button>
      }
    >
      <QueryState query={query} skeleton={<Skeleton rowCount={2} />}>
        {webhooks => (
          <DataTable
            label="Webhooks"
            columns={[...COLUMNS, actionColumn]}
            rows={webhooks}
            empty={
              <EmptyState
                icon="webhook"
                title="No webhooks yet"
                message="Add one to tell another system about visits and missions as they happen."
              />
            }
          />
        )}
      </QueryState>
      {isCreating && <NewWebhookDialog onClose={() => setIsCreating(false)} />}
      {selectedWebhook && (
        <RemovalDialog
          title="Delete this webhook?"
          confirmLabel="Delete webhook"
          onRemove={() => deleteWebhook(selectedWebhook.id)}
          onClose={() => setSelectedWebhook(null)}
        >
          <strong>{selectedWebhook.url}</strong> gets no more events. Its
          deliveries are deleted, including the pending ones.
        </RemovalDialog>
      )}
    </Card>
  );
}
