import { useMemo } from 'react';
import { CountScreen } from '../../components/counts';
import {
  ComplianceCard,
  TaskProvider,
  useDocumentSelector,
} from '../../components/tasks';
import { indexBy } from '../../domain/collections';
import { listPricedProducts } from '../../domain/configSnapshot';
import { summarizePrices } from '../../domain/countProgress';
import { createPriceField } from '../../domain/numberFields';
import { getPriceProblem } from '../../domain/tasks';
import { PriceRow } from './PriceRow';

const PAGE = {
  header: (
    <ComplianceCard
      title="Price compliance"
      progressLabel="prices entered"
      summarize={summarizePrices}
    />
  ),
  describeRemainder: getPriceProblem,
};

function PriceList() {
  const snapshot = useDocumentSelector(({ configSnapshot }) => configSnapshot);
  const products = useMemo(() => listPricedProducts(snapshot), [snapshot]);
  const shelfEntriesById = indexBy(
    useDocumentSelector(({ shelfEntries }) => shelfEntries),
    'productId',
  );
  const createField = product => ({
    ...createPriceField(product),
    isOptional: shelfEntriesById.get(product.id)?.available === false,
  });
  return (
    <CountScreen
      title="Price Check"
      products={products}
      createField={createField}
      RowComponent={PriceRow}
      page={PAGE}
    />
  );
}

export function PriceCheckScreen({ route }) {
  return (
    <TaskProvider visitId={route.params.visitId}>
      <PriceList />
    </TaskProvider>
  );
}
