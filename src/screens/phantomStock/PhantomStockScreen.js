import { useState } from 'react';
import { useListPhantomStockInfiniteQuery } from '../../api/phantomStock';
import { Button, EmptyState, Footer, Header, Screen } from '../../components';
import {
  PagedList,
  StaleNotice,
  usePagedItems,
  useQueryRefresh,
} from '../../components/reports';
import { NO_PHANTOM_STOCK } from '../../domain/phantomStock';
import { FilterPills } from '../dashboard/components/FilterPills';
import { DEFAULT_FILTER, useResolvedFilter } from '../dashboard/filter';
import { CaseRow } from './components/CaseRow';
import { ExportSheet } from './components/ExportSheet';
import { TotalsCard } from './components/TotalsCard';

const renderRow = stockCase => <CaseRow stockCase={stockCase} />;

/** The cases of a report filter, which starts as `filter`, largest first. */
export function PhantomStockScreen({ route }) {
  const [filter, setFilter] = useState({
    ...DEFAULT_FILTER,
    ...route.params.filter,
  });
  const [isExportOpen, setIsExportOpen] = useState(false);
  const { params, subjectName } = useResolvedFilter(filter);
  const query = useListPhantomStockInfiniteQuery(params);
  const cases = usePagedItems(query);
  const refreshProps = useQueryRefresh(query);
  const report = query.currentData?.pages[0];
  const hasCases = cases.length > 0;

  return (
    <Screen
      header={
        <Header
          title="Phantom stock"
          subtitle={subjectName}
          pills={<FilterPills filter={filter} onChange={setFilter} />}
        />
      }
      footer={
        hasCases && (
          <Footer>
            <Button
              title="Send to a buyer"
              icon="tray-arrow-up"
              onPress={() => setIsExportOpen(true)}
            />
          </Footer>
        )
      }
    >
      <StaleNotice query={query} />
      <PagedList
        key={JSON.stringify(params)}
        query={query}
        items={cases}
        renderRow={renderRow}
        emptyState={<EmptyState {...NO_PHANTOM_STOCK} />}
        ListHeaderComponent={
          hasCases ? <TotalsCard totals={report.totals} /> : null
        }
        {...refreshProps}
      />
      {isExportOpen && hasCases && (
        <ExportSheet
          groups={report.groups}
          params={params}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </Screen>
  );
}
