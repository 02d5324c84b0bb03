import { useListFormVersionsQuery } from '../../api/forms';
import {
  Chip,
  Header,
  ListRow,
  QueryFallback,
  RowGroup,
  Screen,
  ScrollBody,
} from '../../components';
import { StaleNotice, useQueryRefresh } from '../../components/reports';
import { formatCount, formatDateTime } from '../../domain/formatting';

export function FormVersionsScreen({ navigation, route }) {
  const { formId, title } = route.params;
  const query = useListFormVersionsQuery(formId);
  const refreshProps = useQueryRefresh(query);

  const renderVersion = (version, index) => (
    <ListRow
      key={version.formVersion}
      icon={index === 0 ? 'clipboard-check-outline' : 'history'}
      title={`Version ${version.formVersion}`}
      subtitle={`${formatCount(version.fields.length, 'field')} · ${formatDateTime(version.createdAt)}`}
      trailing={
        index === 0 ? <Chip tone="success" label="Current" /> : undefined
      }
      onPress={() => navigation.navigate('FormVersion', { version })}
    />
  );

  return (
    <Screen header={<Header title="Versions" subtitle={title} />}>
      <StaleNotice query={query} />
      <ScrollBody {...refreshProps}>
        {query.currentData ? (
          <RowGroup>{query.currentData.map(renderVersion)}</RowGroup>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollBody>
    </Screen>
  );
}
