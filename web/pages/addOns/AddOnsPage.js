import { useListWebhooksQuery } from '../../../src/api/integrations';
import { PageHeader } from '../../components';
import { ApiKeysCard } from './ApiKeysCard';
import { DeliveriesCard } from './DeliveriesCard';
import { WebhooksCard } from './WebhooksCard';

export function AddOnsPage() {
  const webhookQuery = useListWebhooksQuery();

  return (
    <>
      <PageHeader
        title="Add-ons"
        subtitle="Connect other systems to your reports, imports and events"
      />
      <ApiKeysCard />
      <WebhooksCard query={webhookQuery} />
      {webhookQuery.data?.length > 0 && <DeliveriesCard />}
    </>
  );
}
