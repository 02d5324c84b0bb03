"""Decides which column holds each field, and asks where the headers leave it open."""

import re
from collections.abc import Mapping

from aislemark.errors import InvalidInputError
from aislemark.imports import kinds
from aislemark.imports.cells import format_cell
from aislemark.imports.headers import QUANTITY, SALES, normalize_header
from aislemark.imports.kinds import ImportField, KindDefinition
from aislemark.imports.schemas import ImportChoice, ImportOptions, ImportQuestion, QuestionType

REPEATED_HEADER_SUFFIX = re.compile(r" \(column \d+\)$")


def list_known_headers(kind: KindDefinition, options: ImportOptions) -> frozenset[str]:
    chosen_headers = frozenset(map(normalize_header, filter(None, options.columns.values())))
    return chosen_headers.union(*(tier for field in kind.fields for tier in field.header_tiers))


class ColumnMapping:
    """Takes the user's choices first, then the remembered mapping, then the usual headers."""

    def __init__(
        self,
        kind: KindDefinition,
        file_headers: list[str],
        options: ImportOptions,
        remembered_headers: Mapping[str, str | None],
    ) -> None:
        self.kind = kind
        self.file_headers = file_headers
        self.has_period_end = options.period_end is not None
        # None means that the field was left out on purpose.
        self.decisions: dict[ImportField, str | None] = {}
        self.candidates: dict[ImportField, list[str]] = {}
        self._apply_choices(options.columns)
        self._apply_remembered_headers(remembered_headers)
        self._match_usual_headers()
        if kinds.UNITS_SOLD in kind.fields:
            self._match_vague_sales_headers()

    @property
    def headers(self) -> dict[ImportField, str]:
        return {
            field: header for field in self.kind.fields if (header := self.decisions.get(field))
        }

    def list_questions(self) -> list[ImportQuestion]:
        questions = []
        for field in self.kind.fields:
            if field in self.headers or (field is kinds.PERIOD_END and self.has_period_end):
                continue
            if field in self.candidates:
                message = f'Which column is "{field.label}"?'
                question_type, headers = QuestionType.AMBIGUOUS_COLUMN, self.candidates[field]
            elif field is kinds.PERIOD_END:
                message = "No date column was found. On which day did this period end?"
                question_type, headers = QuestionType.PERIOD_END, self._list_free_headers()
            elif self._is_needed(field):
                alternative = f' or "{kinds.STOCK.label}"' if field is kinds.UNITS_SOLD else ""
                message = f'No column was found for "{field.label}"{alternative}.'
                question_type, headers = QuestionType.MISSING_COLUMN, self._list_choices(field)
            else:
                continue
            choices = [ImportChoice(value=header, label=header) for header in headers]
            questions.append(
                ImportQuestion(
                    type=question_type, field=field.name, message=message, choices=choices
                )
            )
        return questions

    def _is_needed(self, field: ImportField) -> bool:
        if field is kinds.UNITS_SOLD:
            return kinds.STOCK not in self.headers and kinds.STOCK not in self.candidates
        if field in (kinds.LATITUDE, kinds.LONGITUDE):
            return kinds.LATITUDE in self.headers or kinds.LONGITUDE in self.headers
        return self.kind.is_required(field)

    def _list_free_headers(self) -> list[str]:
        return [header for header in self.file_headers if header not in self.decisions.values()]

    def _list_choices(self, field: ImportField) -> list[str]:
        """Includes a header that suits field although another field took it, such as "Item"."""
        free_headers = self._list_free_headers()
        return [
            header
            for header in self.file_headers
            if header in free_headers
            or any(normalize_header(header) in tier for tier in field.header_tiers)
        ]

    def _find_header(self, name: str) -> str | None:
        if format_cell(name) in self.file_headers:
            return format_cell(name)
        key = normalize_header(name)
        matches = [header for header in self.file_headers if normalize_header(header) == key]
        return matches[0] if len(matches) == 1 else None

    def _apply_choices(self, columns: Mapping[str, str | None]) -> None:
        fields = {field.name: field for field in self.kind.fields}
        for field_name, name in columns.items():
            if field_name not in fields:
                raise InvalidInputError(
                    "unknown_field",
                    f'There is no field "{field_name}". The fields are: {", ".join(fields)}.',
                )
            header = self._find_header(name) if name else None
            if name and header is None:
                raise InvalidInputError(
                    "unknown_column",
                    f'The file has no column "{name}". '
                    f"Its columns are: {', '.join(self.file_headers)}.",
                )
            self.decisions[fields[field_name]] = header

    def _apply_remembered_headers(self, remembered_headers: Mapping[str, str | None]) -> None:
        free_headers = self._list_free_headers()
        for field in self.kind.fields:
            if field in self.decisions or field.name not in remembered_headers:
                continue
            name = remembered_headers[field.name]
            header = self._find_header(name) if name else None
            if name is None or header in free_headers:
                self.decisions[field] = header

    def _match_usual_headers(self) -> None:
        for tier_index in range(max(len(field.header_tiers) for field in self.kind.fields)):
            # The name goes first: beside "ID", a column "Store" holds names and not codes.
            for field in sorted(self.kind.fields, key=lambda f: f is not self.kind.name_field):
                if tier_index < len(field.header_tiers):
                    self._match(field, field.header_tiers[tier_index], is_certain=True)

    def _match_vague_sales_headers(self) -> None:
        """Without a stock column, the question for a missing one covers both figures."""
        if kinds.STOCK in self.headers:
            self._match(kinds.UNITS_SOLD, QUANTITY, is_certain=True)
            self._match(kinds.UNITS_SOLD, SALES, is_certain=False)

    def _match(self, field: ImportField, names: frozenset[str], *, is_certain: bool) -> None:
        if field in self.decisions or field in self.candidates:
            return
        matches = [
            header
            for header in self._list_free_headers()
            if normalize_header(REPEATED_HEADER_SUFFIX.sub("", header)) in names
        ]
        if len(matches) == 1 and is_certain:
            self.decisions[field] = matches[0]
        elif matches:
            self.candidates[field] = matches
