import { useState } from 'react';
import {
  Button,
  Card,
  DataTable,
  EmptyState,
  QueryState,
  Skeleton,
} from '../../components';

/** A table of the records of `query`, with a button that opens `NewRecordDialog`. */
export function RecordsCard({
  title,
  query,
  columns,
  emptyState,
  newRecordLabel,
  NewRecordDialog,
  children,
}) {
  const [isCreating, setIsCreating] = useState(false);

  return (
    <Card
      isFlush
      title={title}
      actions={
        <Button icon="plus" onClick={() => setIsCreating(true)}>
          {newRecordLabel}
        </Button>
      }
    >
      <QueryState query={query} skeleton={<Skeleton rowCount={2} />}>
        {rows => (
          <DataTable
            label={title}
            columns={columns}
            rows={rows}
            empty={<EmptyState {...emptyState} />}
          />
        )}
      </QueryState>
      {isCreating && <NewRecordDialog onClose={() => setIsCreating(false)} />}
      {children}
    </Card>
  );
}
