import { listCategories } from '../../domain/configSnapshot';

/**
 * Returns the rows of a product list, by category and with own brands first. A row is
 * `{ type: 'product', id, product, isFirst, isLast }`, or `{ type: 'heading', id, category }` when `hasHeadings`.
 */
export function buildProductRows(products, hasHeadings) {
  return listCategories({ products }).flatMap(category => {
    const rows = products
      .filter(product => product.category === category)
      .sort((a, b) => Number(b.isOwnBrand) - Number(a.isOwnBrand))
      .map((product, index, categoryProducts) => ({
        type: 'product',
        id: product.id,
        product,
        isFirst: index === 0,
        isLast: index === categoryProducts.length - 1,
      }));
    const heading = { type: 'heading', id: `heading:${category}`, category };
    return hasHeadings ? [heading, ...rows] : rows;
  });
}

/** Returns the fields in keypad order, each with its `rowIndex`, which is null for `headerField`. */
export function listKeypadFields(rows, createField, headerField) {
  const rowFields = rows.flatMap((row, rowIndex) =>
    row.type === 'product' ? [{ ...createField(row.product), rowIndex }] : [],
  );
  return headerField
    ? [{ ...headerField, rowIndex: null }, ...rowFields]
    : rowFields;
}
