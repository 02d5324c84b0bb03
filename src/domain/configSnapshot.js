import { getIndex, indexBy, sortByText } from './collections';

function listProducts(groupId, { products, assortmentItems }) {
  const productsById = indexBy(products, 'id');
  const assortment = indexBy(
    assortmentItems.filter(
      item => item.groupId === groupId && productsById.has(item.productId),
    ),
    'productId',
  );
  const listedProducts =
    assortment.size === 0
      ? products
      : products.filter(product => assortment.has(product.id));

  return sortByText(listedProducts, 'name').map(product => {
    const overrides = assortment.get(product.id);
    return {
      id: product.id,
      sku: product.sku,
      name: product.name,
      brand: product.brand,
      category: product.category,
      isOwnBrand: product.isOwnBrand,
      suggestedPrice: overrides?.suggestedPrice ?? product.suggestedPrice,
      priceTolerancePct: product.priceTolerancePct,
      minStock: overrides?.minStock ?? product.minStock,
    };
  });
}

/** Returns the planogram items or POP materials of a group, in the supervisor's order. */
export function listChecklistItems(groupId, items) {
  return items
    .filter(item => item.groupId === groupId)
    .sort((a, b) => a.sortIndex - b.sortIndex);
}

export function isFormPublishedTo(form, store) {
  const isForAllStores = form.groupIds.length + form.storeIds.length === 0;
  return (
    form.published &&
    (isForAllStores ||
      form.storeIds.includes(store.id) ||
      form.groupIds.includes(store.groupId))
  );
}

/** Returns the lists and thresholds of a visit to `store`. `catalog` holds no deleted record. */
export function buildConfigSnapshot({
  store,
  missions,
  scoreTargets,
  catalog,
}) {
  const { groupId } = store;
  return {
    geofenceM: store.geofenceM,
    scoreTargets,
    products: listProducts(groupId, catalog),
    planogramItems: listChecklistItems(groupId, catalog.planogramItems).map(
      ({ id, text, refImageKey }) => ({ id, text, refImageKey }),
    ),
    popMaterials: listChecklistItems(groupId, catalog.popMaterials).map(
      ({ id, name, refImageKey }) => ({ id, name, refImageKey }),
    ),
    forms: sortByText(catalog.forms, 'title')
      .filter(form => isFormPublishedTo(form, store))
      .map(({ id, title, formVersion, fields }) => ({
        id,
        title,
        formVersion,
        fields,
      })),
    missions,
  };
}

/** Returns the categories of the listed products. Products without one have the category ''. */
export function listCategories({ products }) {
  const representatives = [...getIndex(products, 'category').values()];
  return sortByText(representatives, 'category').map(
    product => product.category,
  );
}

export function listMustStockProducts({ products }) {
  return products.filter(product => product.minStock > 0);
}

export function listPricedProducts({ products }) {
  return products.filter(product => product.suggestedPrice !== null);
}
