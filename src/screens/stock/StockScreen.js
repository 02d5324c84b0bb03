import { useMemo } from 'react';
import { CountScreen } from '../../components/counts';
import {
  ComplianceCard,
  TaskProvider,
  useDocumentSelector,
} from '../../components/tasks';
import { listMustStockProducts } from '../../domain/configSnapshot';
import { summarizeStock } from '../../domain/countProgress';
import { createUnitsField } from '../../domain/numberFields';
import { getStockProblem } from '../../domain/tasks';
import { StockRow } from './StockRow';

const PAGE = {
  header: (
    <ComplianceCard
      title="Stock compliance"
      progressLabel="products counted"
      summarize={summarizeStock}
    />
  ),
  describeRemainder: getStockProblem,
};

function StockList() {
  const snapshot = useDocumentSelector(({ configSnapshot }) => configSnapshot);
  const products = useMemo(() => listMustStockProducts(snapshot), [snapshot]);
  return (
    <CountScreen
      title="Stock"
      products={products}
      createField={createUnitsField}
      RowComponent={StockRow}
      page={PAGE}
    />
  );
}

export function StockScreen({ route }) {
  return (
    <TaskProvider visitId={route.params.visitId}>
      <StockList />
    </TaskProvider>
  );
}
