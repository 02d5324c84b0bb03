import { useState } from 'react';
import {
  useDeleteWebhookMutation,
  useSendTestEventMutation,
} from '../../../src/api/integrations';
import { formatDateTime } from '../../../src/domain/formatting';
import { Button, Chip } from '../../components';
import styles from './addOns.module.css';
import { getLabel } from './labels';
import { NewWebhookDialog } from './NewWebhookDialog';
import { RecordsCard } from './RecordsCard';
import { RemovalDialog } from './RemovalDialog';
import { defineActionColumn, showQueueResult, URL_COLUMN } from './tables';

const EMPTY_STATE = {
  icon: 'webhook',
  title: 'No webhooks yet',
  message:
    'Add one to tell another system about visits and missions as they happen.',
};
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
    <RecordsCard
      title="Webhooks"
      query={query}
      columns={[...COLUMNS, actionColumn]}
      emptyState={EMPTY_STATE}
      newRecordLabel="New webhook"
      NewRecordDialog={NewWebhookDialog}
    >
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
    </RecordsCard>
  );
}
