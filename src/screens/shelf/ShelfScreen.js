import { useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { CountScreen } from '../../components/counts';
import { TaskProvider, useDocumentSelector } from '../../components/tasks';
import { listCategories } from '../../domain/configSnapshot';
import {
  describeShelfRemainder,
  findNextOpenCategory,
  findOpenCategory,
} from '../../domain/countProgress';
import {
  createFacingsField,
  createTotalField,
} from '../../domain/numberFields';
import { getShelfProblem } from '../../domain/tasks';
import { selectVisitDocument } from '../../store/visitSelectors';
import { CategoryTabs } from './components/CategoryTabs';
import { ColumnTitles } from './components/ColumnTitles';
import { ShareCard } from './components/ShareCard';
import { ShelfPhotos } from './components/ShelfPhotos';
import { ShelfRow } from './components/ShelfRow';

const isShelfDone = visitDocument => getShelfProblem(visitDocument) === null;

function ShelfList({ visitId }) {
  const store = useStore();
  const snapshot = useDocumentSelector(({ configSnapshot }) => configSnapshot);
  const categories = useMemo(() => listCategories(snapshot), [snapshot]);
  const [category, setCategory] = useState(
    () =>
      findOpenCategory(selectVisitDocument(store.getState(), visitId)) ??
      categories[0],
  );
  const nextCategory = categories[categories.indexOf(category) + 1];
  const isTaskDone = useDocumentSelector(isShelfDone);

  const page = {
    key: category,
    products: snapshot.products.filter(
      product => product.category === category,
    ),
    tabs: (
      <CategoryTabs
        categories={categories}
        value={category}
        onChange={setCategory}
      />
    ),
    header: (
      <>
        <ShareCard category={category} />
        <ColumnTitles />
      </>
    ),
    headerField: createTotalField(category),
    footer: <ShelfPhotos visitId={visitId} category={category} />,
    describeRemainder: visitDocument =>
      describeShelfRemainder(visitDocument, category),
    action:
      nextCategory === undefined || isTaskDone
        ? undefined
        : { title: 'Next category', onPress: () => setCategory(nextCategory) },
    openUnfinishedPage(visitDocument) {
      const openCategory = findNextOpenCategory(visitDocument, category);
      setCategory(openCategory ?? category);
      return openCategory !== undefined;
    },
  };

  return (
    <CountScreen
      title="Shelf Share & Availability"
      products={snapshot.products}
      createField={createFacingsField}
      RowComponent={ShelfRow}
      page={page}
    />
  );
}

export function ShelfScreen({ route }) {
  const { visitId } = route.params;
  return (
    <TaskProvider visitId={visitId}>
      <ShelfList visitId={visitId} />
    </TaskProvider>
  );
}
