import { Button, Card, EmptyState, PageHeader } from '../components';

export function NotFoundPage() {
  return (
    <>
      <PageHeader title="Page not found" />
      <Card>
        <EmptyState
          icon="map-search-outline"
          title="There is no page at this address."
          action={<Button to="/">Open the Dashboard</Button>}
        />
      </Card>
    </>
  );
}

export function CrashPage() {
  return (
    <Card>
      <EmptyState
        icon="alert-circle-outline"
        title="This page ran into a problem."
        action={
          <Button onClick={() => window.location.reload()}>Reload</Button>
        }
      />
    </Card>
  );
}
