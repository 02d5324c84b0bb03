"""The English and Spanish headers that name each field.

A field has tiers of headers, best first. A header in a later tier counts only when no
earlier tier matches and no other field has taken it.
"""

import re
from itertools import product

from aislemark.imports.cells import fold_text

HeaderTiers = tuple[frozenset[str], ...]

CURRENCY = re.compile(r"([$€£]|(?<![a-z])(usd|eur|gbp|mxn|ars|cop|clp|pen)(?![a-z]))+")
CONNECTING_WORDS = {"de", "del", "la", "el", "en", "in", "of", "the"}
WORD = re.compile(r"[^\W_]+")


def normalize_header(header: str) -> str:
    """Removes case, accents, spacing, punctuation and connecting words.

    A currency or a percent sign becomes a word, because "Stock ($)" is not a count.
    """
    text = CURRENCY.sub(" money ", fold_text(header)).replace("%", " pct ")
    return "".join(word for word in WORD.findall(text) if word not in CONNECTING_WORDS)


def count_known_headers(texts: list[str], known_headers: frozenset[str]) -> int:
    """A text that ends in a colon labels a report's filter, as in "Store:", and is no header."""
    headers = (normalize_header(text) for text in texts if not text.endswith(":"))
    return len(known_headers.intersection(headers))


def list_headers(headers: str) -> frozenset[str]:
    """Returns the comma-separated headers normalized, as words and also when run together."""
    return frozenset(
        normalize_header(spelling)
        for header in headers.split(",")
        for spelling in (header, header.replace(" ", ""))
    )


def allow_units(headers: frozenset[str], units: str) -> frozenset[str]:
    """Returns headers, also followed by one of the comma-separated units."""
    return headers | {header + unit for header in headers for unit in list_headers(units)}


def combine_headers(subjects: str, attributes: str) -> frozenset[str]:
    """Returns each subject with each attribute, as in "store code" and "código de tienda"."""
    pairs = product(subjects.split(","), attributes.split(","))
    return list_headers(",".join(f"{a} {b},{b} {a},{b} de {a}" for a, b in pairs))


STORE_WORDS = "store, shop, outlet, branch, tienda, sucursal, local, punto de venta, pdv"
PRODUCT_WORDS = "product, item, article, producto, articulo"
CODE_WORDS = "code, id, number, no, nbr, num, key, codigo, cod, clave, numero, nro"
NAME_WORDS = "name, nombre"
REP_WORDS = "rep, sales rep, representative, merchandiser, user, promotor, vendedor, usuario"
EMAIL_WORDS = "email, e mail, email address, correo, correo electronico"

STORE = list_headers(STORE_WORDS)
PRODUCT = list_headers(PRODUCT_WORDS)
CODE = list_headers("code, codigo, cod, clave")
ID = list_headers("id")
NAME = list_headers(NAME_WORDS)
DATE = list_headers("date, fecha")
STORE_CODE = combine_headers(STORE_WORDS, CODE_WORDS)
SKU = list_headers("sku") | combine_headers("sku", f"{CODE_WORDS}, {PRODUCT_WORDS}")
PRODUCT_CODE = combine_headers(PRODUCT_WORDS, CODE_WORDS)
BARCODE = list_headers("upc, ean, gtin, barcode, codigo de barras")

OWN_STORE_CODE = (CODE | STORE_CODE, ID, STORE)
STORE_NAME = (NAME | combine_headers(STORE_WORDS, NAME_WORDS), STORE)
STORE_REFERENCE = (STORE_CODE, STORE)
GROUP = (
    list_headers("group, grupo") | combine_headers("group, grupo", "name, nombre, store, tiendas"),
    list_headers("chain, cadena, banner"),
)
ADDRESS = (
    list_headers("address, street address, direccion, domicilio")
    | combine_headers(STORE_WORDS, "address, direccion, domicilio"),
)
CONTACT_NAME = (
    list_headers("contact, contacto") | combine_headers("contact, contacto", NAME_WORDS),
    list_headers("manager, store manager, encargado, gerente"),
)
CONTACT_PHONE = (
    combine_headers("contact, contacto", "phone, telefono"),
    list_headers("phone, phone number, store phone, telephone, tel, telefono"),
)
LATITUDE = (list_headers("lat, latitude, latitud, store latitude"),)
LONGITUDE = (list_headers("lng, lon, long, longitude, longitud, store longitude"),)
GEOFENCE = (allow_units(list_headers("geofence, geofence radius, radius, radio, geocerca"), "m"),)

OWN_SKU = (SKU, CODE | PRODUCT_CODE, ID | BARCODE, PRODUCT)
PRODUCT_NAME = (
    NAME | combine_headers(f"{PRODUCT_WORDS}, sku", NAME_WORDS),
    PRODUCT | combine_headers(PRODUCT_WORDS, "description, desc, descripcion"),
    list_headers("description, descripcion, title"),
)
PRODUCT_REFERENCE = (SKU, PRODUCT_CODE, BARCODE, PRODUCT)
BRAND = (list_headers("brand, brand name, product brand, marca"),)
CATEGORY = (
    list_headers("category, category name, categoria")
    | combine_headers(PRODUCT_WORDS, "category, categoria"),
    list_headers("rubro, familia"),
)
OWN_BRAND = (list_headers("is own brand, own brand, own, marca propia, es marca propia, propio"),)
SUGGESTED_PRICE = list_headers(
    "suggested price, suggested retail price, recommended price, msrp, rrp, srp, "
    "precio sugerido, precio de venta sugerido, precio recomendado, pvp sugerido"
)
SHELF_PRICE = list_headers(
    "price, unit price, retail price, shelf price, selling price, list price, product price, "
    "item price, precio, precio de venta, precio unitario, precio de lista, "
    "precio al publico, precio publico, precio de producto, pvp"
)
PRICE = (allow_units(SUGGESTED_PRICE, "$"), allow_units(SHELF_PRICE, "$"))
TOLERANCE = (
    allow_units(list_headers("price tolerance, tolerance, tolerancia, tolerancia de precio"), "%"),
)
MINIMUM_STOCK = (
    combine_headers("min, minimum, minimo, minima", "stock, inventory, inventario, existencia")
    | list_headers("minimum, minimo, existencias minimas"),
)

REP_EMAIL = (
    combine_headers(REP_WORDS, EMAIL_WORDS),
    list_headers(EMAIL_WORDS),
    list_headers(REP_WORDS),
)
VISIT_DATE = (combine_headers("visit, planned, visita", "date, fecha"), DATE)

PERIOD_END = (
    list_headers(
        "period end, period end date, period ending, week end, week ending, week ending date, "
        "month end, end date, fin de periodo, fecha fin, fecha final, fecha de corte, "
        "fecha de cierre, fecha fin de periodo"
    ),
    DATE | list_headers("period, year month, sales date, periodo, ano mes, fecha de venta"),
    list_headers("month, mes"),
)
UNITS_SOLD = (
    combine_headers("units, unit, quantity, qty", "sold, sales")
    | combine_headers("unidades, uds, piezas, cantidad", "vendidas, vendida, venta, ventas")
    | list_headers("sold, vendido, vendidos, vendidas"),
)
STOCK_NAMES = list_headers(
    "stock on hand, on hand, units on hand, quantity on hand, qty on hand, soh, stock, inventory, "
    "current stock, closing stock, stock level, units in stock, inventory level, existencia, "
    "existencias, inventario, stock actual, stock disponible, inventario final, unidades en stock"
)
STOCK = (allow_units(STOCK_NAMES, "units, qty, quantity, pcs, unidades, uds, piezas"),)
# These can be units sold or stock, so they are units sold only beside a stock column.
QUANTITY = list_headers("units, quantity, qty, unidades, cantidad, piezas")
# These can be units or money, so the importer asks.
SALES = list_headers("sales, venta, ventas")
