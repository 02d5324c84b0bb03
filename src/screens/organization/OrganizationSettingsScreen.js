import { useListOrganizationOptionsQuery } from '../../api/organization';
import { Header, QueryFallback, Screen, ScrollBody } from '../../components';
import { OrganizationForm } from './OrganizationForm';

export function OrganizationSettingsScreen() {
  const query = useListOrganizationOptionsQuery();
  const header = <Header title="Organization" />;
  return query.data ? (
    <OrganizationForm header={header} {...query.data} />
  ) : (
    <Screen header={header}>
      <ScrollBody>
        <QueryFallback query={query} />
      </ScrollBody>
    </Screen>
  );
}
