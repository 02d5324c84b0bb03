import { useState } from 'react';
import {
  useListApiKeysQuery,
  useRevokeApiKeyMutation,
} from '../../../src/api/integrations';
import { formatDateTime } from '../../../src/domain/formatting';
import { Button, Chip } from '../../components';
import styles from './addOns.module.css';
import { getLabel } from './labels';
import { NewKeyDialog } from './NewKeyDialog';
import { RecordsCard } from './RecordsCard';
import { RemovalDialog } from './RemovalDialog';
import { defineActionColumn } from './tables';

const EMPTY_STATE = {
  icon: 'key-outline',
  title: 'No API keys yet',
  message:
    'Create a key to let another system read your reports or import files.',
};
const COLUMNS = [
  {
    id: 'name',
    header: 'Name',
    renderCell: key => <p className={styles.longText}>{key.name}</p>,
  },
  { id: 'token', header: 'Key', renderCell: key => `••••${key.tokenSuffix}` },
  {
    id: 'scope',
    header: 'Access',
    renderCell: key => <Chip tone="info" label={getLabel(key.scope)} />,
  },
  {
    id: 'createdAt',
    header: 'Created',
    renderCell: key => (
      <>
        {formatDateTime(key.createdAt)}
        <p className="secondary">by {key.creatorName}</p>
      </>
    ),
  },
  {
    id: 'lastUsedAt',
    header: 'Last used',
    renderCell: key =>
      key.lastUsedAt ? formatDateTime(key.lastUsedAt) : 'Never',
  },
];

export function ApiKeysCard() {
  const query = useListApiKeysQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [revokeKey] = useRevokeApiKeyMutation();
  const [selectedKey, setSelectedKey] = useState(null);
  const actionColumn = defineActionColumn(key => (
    <Button
      variant="text"
      aria-label={`Revoke ${key.name}`}
      onClick={() => setSelectedKey(key)}
    >
      Revoke
    </Button>
  ));

  return (
    <RecordsCard
      title="API keys"
      query={query}
      columns={[...COLUMNS, actionColumn]}
      emptyState={EMPTY_STATE}
      newRecordLabel="New key"
      NewRecordDialog={NewKeyDialog}
    >
      {selectedKey && (
        <RemovalDialog
          title="Revoke this key?"
          confirmLabel="Revoke key"
          onRemove={() => revokeKey(selectedKey.id)}
          onClose={() => setSelectedKey(null)}
        >
          Whatever uses <strong>{selectedKey.name}</strong> loses access at
          once. This can’t be undone.
        </RemovalDialog>
      )}
    </RecordsCard>
  );
}
