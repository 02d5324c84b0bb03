"""The demo products. All brands are invented."""

from decimal import Decimal

from dev.seed.ids import derive_id

from aislemark.visits.document import ListedProduct

OWN_BRANDS = {"Solvera", "Clearwell", "Orchard Row", "Voltix"}

# By category: SKU, name, brand, suggested price, minimum stock.
PRODUCT_ROWS: dict[str, list[tuple[str, str, str, str | None, int]]] = {
    "Soft drinks": [
        ("10010", "Cola 600 ml", "Solvera", "2.00", 24),
        ("10020", "Orange 600 ml", "Solvera", "2.00", 18),
        ("10030", "Lime Soda 600 ml", "Solvera", "2.00", 12),
        ("10040", "Cola 2 L", "Solvera", "3.49", 12),
        ("10050", "Cola Zero 600 ml", "Solvera", "2.00", 18),
        ("10060", "Ginger Ale 1 L", "Solvera", "2.49", 6),
        ("90010", "Brisa Cola 2 L", "Brisa", None, 0),
        ("90020", "Brisa Lemon 600 ml", "Brisa", None, 0),
    ],
    "Water": [
        ("20010", "Still Water 1 L", "Clearwell", "1.20", 24),
        ("20020", "Sparkling Water 1 L", "Clearwell", "1.50", 12),
        ("20030", "Still Water 500 ml", "Clearwell", "0.89", 24),
        ("20040", "Sparkling Lemon 500 ml", "Clearwell", "1.29", 12),
        ("90030", "Nordfell Spring 1 L", "Nordfell", None, 0),
        ("90040", "Nordfell Sport 750 ml", "Nordfell", None, 0),
    ],
    "Juice": [
        ("30010", "Mango Juice 1 L", "Orchard Row", "3.99", 12),
        ("30020", "Apple Juice 1 L", "Orchard Row", "3.49", 12),
        ("30030", "Orange Juice 1 L", "Orchard Row", "3.99", 12),
        ("30040", "Berry Blend 330 ml", "Orchard Row", "2.29", 6),
        ("90050", "Pomara Orange 1 L", "Pomara", None, 0),
        ("90060", "Pomara Tropical 1 L", "Pomara", None, 0),
    ],
    "Energy": [
        ("40010", "Energy Original 250 ml", "Voltix", "2.79", 12),
        ("40020", "Energy Sugar Free 250 ml", "Voltix", "2.79", 12),
        ("40030", "Energy Citrus 500 ml", "Voltix", "3.49", 6),
        ("90070", "Kestrix Boost 250 ml", "Kestrix", None, 0),
    ],
}

PRODUCTS = {
    sku: ListedProduct(
        id=derive_id("product", sku),
        sku=sku,
        name=name,
        brand=brand,
        category=category,
        is_own_brand=brand in OWN_BRANDS,
        suggested_price=Decimal(price) if price else None,
        price_tolerance_pct=5,
        min_stock=min_stock,
    )
    for category, rows in PRODUCT_ROWS.items()
    for sku, name, brand, price, min_stock in rows
}
