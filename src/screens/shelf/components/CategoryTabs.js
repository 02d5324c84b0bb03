import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import { Tabs } from '../../../components';
import { useCloseKeypad } from '../../../components/counts';
import { useDocumentSelector } from '../../../components/tasks';
import { countCategoryProducts } from '../../../domain/countProgress';
import { formatCategory } from '../../../domain/labels';

export function CategoryTabs({ categories, value, onChange }) {
  const closeKeypad = useCloseKeypad();
  const formatCounts = useCallback(
    visitDocument => {
      const progress = countCategoryProducts(visitDocument);
      return categories.map(category => {
        const { countedCount, listedCount } = progress.get(category);
        return `${countedCount}/${listedCount}`;
      });
    },
    [categories],
  );
  const counts = useDocumentSelector(formatCounts, shallowEqual);

  return (
    <Tabs
      options={categories.map((category, index) => ({
        value: category,
        label: formatCategory(category),
        count: counts[index],
      }))}
      value={value}
      onChange={category => {
        closeKeypad();
        onChange(category);
      }}
    />
  );
}
