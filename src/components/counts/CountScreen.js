import { useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { listCategories } from '../../domain/configSnapshot';
import { formatCategory } from '../../domain/labels';
import { useSearch } from '../base/useSearch';
import { CardRow } from '../layout/CardRow';
import { ListBody } from '../layout/ListBody';
import { Screen } from '../layout/Screen';
import { SectionTitle } from '../layout/SectionTitle';
import { EmptyState } from '../states/EmptyState';
import { VisitHeader } from '../tasks/VisitHeader';
import { CountFooter } from './CountFooter';
import { FieldKeypadBar } from './FieldKeypadBar';
import { KeypadContext } from './KeypadContext';
import { buildProductRows, listKeypadFields } from './productRows';
import { useKeypad } from './useKeypad';
import { useRefusalNotice } from './useRefusalNotice';

const getSearchTexts = ({ name, brand, sku }) => [name, brand, sku];
const getRowId = row => row.id;
const getRowType = row => row.type;

const NO_MATCHES = (
  <EmptyState
    icon="magnify"
    title="No products match"
    message="Try part of a name, brand or SKU."
  />
);

/**
 * A searchable list of `products`, each a `RowComponent` with the number field `createField(product)`.
 * `page` is what shows without a search: `{ key?, products?, tabs?, header, headerField?, footer?,
 * describeRemainder, action?, openUnfinishedPage? }`. Its products default to all.
 * This component must not render on an answer.
 */
export function CountScreen({
  title,
  products,
  createField,
  RowComponent,
  page,
}) {
  useRefusalNotice();
  const listRef = useRef(null);
  const keypad = useKeypad(listRef);
  const [query, setQuery] = useState('');
  const matches = useSearch(products, getSearchTexts, query);
  const visiblePage = query.trim() === '' ? page : null;
  const visibleProducts = visiblePage?.products ?? matches;
  const hasHeadings = useMemo(
    () => !visiblePage?.tabs && listCategories({ products }).length > 1,
    [visiblePage, products],
  );
  const rows = useMemo(
    () => buildProductRows(visibleProducts, hasHeadings),
    [visibleProducts, hasHeadings],
  );
  const fields = listKeypadFields(rows, createField, visiblePage?.headerField);

  const renderRow = useCallback(
    ({ item: row }) =>
      row.type === 'heading' ? (
        <SectionTitle isInList title={formatCategory(row.category)} />
      ) : (
        <CardRow isFirst={row.isFirst} isLast={row.isLast}>
          <RowComponent product={row.product} />
        </CardRow>
      ),
    [],
  );

  const search = {
    label: 'Search products',
    value: query,
    onFocus: keypad.deactivateField,
    onChange(text) {
      keypad.deactivateField();
      setQuery(text);
      listRef.current.scrollToTop();
    },
  };

  return (
    <KeypadContext value={keypad}>
      <Screen
        header={
          <>
            <VisitHeader title={title} search={search} />
            {visiblePage?.tabs}
          </>
        }
        footer={
          <FieldKeypadBar fields={fields} page={visiblePage}>
            {visiblePage && <CountFooter fields={fields} page={page} />}
          </FieldKeypadBar>
        }
      >
        <ListBody
          key={page.key}
          ref={listRef}
          data={rows}
          keyExtractor={getRowId}
          getItemType={getRowType}
          renderItem={renderRow}
          ListHeaderComponent={visiblePage?.header}
          ListHeaderComponentStyle={hasHeadings ? null : styles.listHeader}
          ListFooterComponent={visiblePage?.footer}
          ListEmptyComponent={NO_MATCHES}
        />
      </Screen>
    </KeypadContext>
  );
}

const styles = StyleSheet.create({ listHeader: { marginBottom: 10 } });
