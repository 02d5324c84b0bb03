"""The fields of each kind of import."""

from dataclasses import dataclass
from functools import partial
from typing import Annotated

from pydantic import Field
from pydantic.alias_generators import to_camel

from aislemark.catalog.schemas import GeofenceRadius
from aislemark.imports import headers, schemas
from aislemark.imports.cells import parse_boolean, parse_code, parse_text
from aislemark.imports.models import ImportKind
from aislemark.imports.numbers import (
    COUNT_UNIT,
    METER_UNIT,
    PERCENT_UNIT,
    parse_coordinate,
    parse_number,
    parse_price,
)
from aislemark.imports.value_types import (
    ValueType,
    define_date_type,
    define_number_type,
    define_plain_type,
)
from aislemark.schemas import Code, Count, Latitude, Longitude, Name, Percentage, Price, ShortText

MAXIMUM_SALES_FIGURE = 999_999_999
# Returns make units sold negative, and booking errors make stock negative.
SalesFigure = Annotated[int, Field(ge=-MAXIMUM_SALES_FIGURE, le=MAXIMUM_SALES_FIGURE)]

CODE_TYPE = define_plain_type(parse_code, Code)
NAME_TYPE = define_plain_type(parse_text, Name)
TEXT_TYPE = define_plain_type(parse_text, ShortText)
BOOLEAN_TYPE = define_plain_type(parse_boolean, bool)
LATITUDE_TYPE = define_plain_type(parse_coordinate, Latitude)
LONGITUDE_TYPE = define_plain_type(parse_coordinate, Longitude)
RADIUS_TYPE = define_number_type(partial(parse_number, unit=METER_UNIT), GeofenceRadius)
PRICE_TYPE = define_number_type(parse_price, Price)
PERCENTAGE_TYPE = define_number_type(partial(parse_number, unit=PERCENT_UNIT), Percentage)
COUNT_TYPE = define_number_type(partial(parse_number, unit=COUNT_UNIT), Count)
SALES_FIGURE_TYPE = define_number_type(partial(parse_number, unit=COUNT_UNIT), SalesFigure)
DAY_TYPE = define_date_type(accepts_month=False)
PERIOD_TYPE = define_date_type(accepts_month=True)


@dataclass(frozen=True, eq=False)
class ImportField:
    attribute: str
    label: str
    value_type: ValueType
    header_tiers: headers.HeaderTiers

    @property
    def name(self) -> str:
        return to_camel(self.attribute)


CODE = ImportField("code", "Store code", CODE_TYPE, headers.OWN_STORE_CODE)
STORE_NAME = ImportField("name", "Name", NAME_TYPE, headers.STORE_NAME)
GROUP = ImportField("group", "Store group", NAME_TYPE, headers.GROUP)
ADDRESS = ImportField("address", "Address", TEXT_TYPE, headers.ADDRESS)
CONTACT_NAME = ImportField("contact_name", "Contact name", TEXT_TYPE, headers.CONTACT_NAME)
CONTACT_PHONE = ImportField("contact_phone", "Contact phone", TEXT_TYPE, headers.CONTACT_PHONE)
LATITUDE = ImportField("lat", "Latitude", LATITUDE_TYPE, headers.LATITUDE)
LONGITUDE = ImportField("lng", "Longitude", LONGITUDE_TYPE, headers.LONGITUDE)
GEOFENCE = ImportField("geofence_m", "Radius (m)", RADIUS_TYPE, headers.GEOFENCE)

SKU = ImportField("sku", "SKU", CODE_TYPE, headers.OWN_SKU)
PRODUCT_NAME = ImportField("name", "Name", NAME_TYPE, headers.PRODUCT_NAME)
BRAND = ImportField("brand", "Brand", TEXT_TYPE, headers.BRAND)
CATEGORY = ImportField("category", "Category", TEXT_TYPE, headers.CATEGORY)
OWN_BRAND = ImportField("is_own_brand", "Own brand", BOOLEAN_TYPE, headers.OWN_BRAND)
PRICE = ImportField("suggested_price", "Suggested price", PRICE_TYPE, headers.PRICE)
TOLERANCE = ImportField(
    "price_tolerance_pct", "Price tolerance (%)", PERCENTAGE_TYPE, headers.TOLERANCE
)
MINIMUM_STOCK = ImportField("min_stock", "Minimum stock", COUNT_TYPE, headers.MINIMUM_STOCK)

GROUP_REFERENCE = ImportField("group", "Store group", NAME_TYPE, headers.GROUP)
STORE_REFERENCE = ImportField("store_code", "Store code", CODE_TYPE, headers.STORE_REFERENCE)
PRODUCT_REFERENCE = ImportField("sku", "SKU", CODE_TYPE, headers.PRODUCT_REFERENCE)
REP_REFERENCE = ImportField("rep_email", "Rep email", TEXT_TYPE, headers.REP_EMAIL)
VISIT_DATE = ImportField("date", "Date", DAY_TYPE, headers.VISIT_DATE)
PERIOD_END = ImportField("period_end", "Period end", PERIOD_TYPE, headers.PERIOD_END)
UNITS_SOLD = ImportField("units_sold", "Units sold", SALES_FIGURE_TYPE, headers.UNITS_SOLD)
STOCK = ImportField("stock_on_hand", "Stock on hand", SALES_FIGURE_TYPE, headers.STOCK)


@dataclass(frozen=True)
class KindDefinition:
    """A parsed row is a tuple with one value for each of `fields`, so its key comes first."""

    row_model: type[schemas.ParsedRow]
    key_fields: tuple[ImportField, ...]
    value_fields: tuple[ImportField, ...] = ()
    # Required to create a record, but not to update one.
    name_field: ImportField | None = None

    @property
    def fields(self) -> tuple[ImportField, ...]:
        return self.key_fields + self.value_fields

    @property
    def code_field(self) -> ImportField | None:
        """The key, when the file defines it. The other kinds' keys refer to stored records."""
        return self.key_fields[0] if self.name_field else None

    def is_required(self, field: ImportField) -> bool:
        return field in self.key_fields or field is self.name_field


KINDS = {
    ImportKind.STORES: KindDefinition(
        schemas.ParsedStoreRow,
        (CODE,),
        (STORE_NAME, GROUP, ADDRESS, CONTACT_NAME, CONTACT_PHONE, LATITUDE, LONGITUDE, GEOFENCE),
        STORE_NAME,
    ),
    ImportKind.PRODUCTS: KindDefinition(
        schemas.ParsedProductRow,
        (SKU,),
        (PRODUCT_NAME, BRAND, CATEGORY, OWN_BRAND, PRICE, TOLERANCE, MINIMUM_STOCK),
        PRODUCT_NAME,
    ),
    ImportKind.ASSORTMENTS: KindDefinition(
        schemas.ParsedAssortmentRow, (GROUP_REFERENCE, PRODUCT_REFERENCE), (PRICE, MINIMUM_STOCK)
    ),
    ImportKind.VISITS: KindDefinition(
        schemas.ParsedVisitRow, (REP_REFERENCE, STORE_REFERENCE, VISIT_DATE)
    ),
    ImportKind.SALES: KindDefinition(
        schemas.ParsedSalesRow,
        (STORE_REFERENCE, PRODUCT_REFERENCE, PERIOD_END),
        (UNITS_SOLD, STOCK),
    ),
}
