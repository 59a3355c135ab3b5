"""Location of the header row and the columns in a sheet."""

import re
from dataclasses import dataclass

from openpyxl.utils import get_column_letter

from qandil.roster import headers
from qandil.roster.schemas import ColumnMappingSchema, RosterColumnSchema
from qandil.roster.sheets import MAX_HEADER_ROW_COUNT, Row, Spreadsheet
from qandil.roster.text import build_match_key, resembles_email

MAX_LABEL_LENGTH = 80
NO_HEADER = Row(0, {})
# As in "Email Address [Required]" and "Club (optional)".
_HEADER_ANNOTATION = re.compile(r"\[.*\]|\(.*\)")


@dataclass(frozen=True)
class Table:
    sheet_name: str
    header: Row
    rows: list[Row]
    mapping: ColumnMappingSchema

    @property
    def missing_fields(self) -> list[str]:
        required_indexes = {"name": self.mapping.name, "email": self.mapping.email}
        return [field for field, index in required_indexes.items() if index is None]


def find_tables(spreadsheet: Spreadsheet) -> list[Table]:
    """Return one table for each sheet."""
    tables = []
    for sheet_name, rows in spreadsheet.rows_by_sheet_name.items():
        header = _find_header(rows[:MAX_HEADER_ROW_COUNT])
        # Printed lists repeat the header on each page.
        data_rows = [r for r in rows if r.number > header.number and r.cells != header.cells]
        tables.append(Table(sheet_name, header, data_rows, _map_columns(header, data_rows)))
    return tables


def get_main_table(tables: list[Table]) -> Table:
    """Return the table whose columns the admin reviews: the longest of the best recognised."""
    return max(tables, key=lambda table: (-len(table.missing_fields), len(table.rows)))


def list_columns(table: Table) -> list[RosterColumnSchema]:
    """Return the columns that can be mapped: all but empty ones and passwords."""
    columns = []
    for index in sorted({index for row in [table.header, *table.rows] for index in row.cells}):
        header = table.header.get_cell(index)[:MAX_LABEL_LENGTH]
        sample = next((row.get_cell(index) for row in table.rows if index in row.cells), "")
        if not any(word in build_match_key(header) for word in headers.PASSWORD_WORDS):
            letter = get_column_letter(index + 1)
            columns.append(
                RosterColumnSchema(
                    index=index, letter=letter, header=header, sample=sample[:MAX_LABEL_LENGTH]
                )
            )
    return columns


def _find_header(rows: list[Row]) -> Row:
    rows_without_address = [row for row in rows if not _has_address(row)]
    header = max(rows_without_address, key=_count_known_headers, default=NO_HEADER)
    # One known word is not enough: a title row such as "Class: | 9B" has one too.
    if _count_known_headers(header) >= 2:
        return header
    first_address_index = next((i for i, row in enumerate(rows) if _has_address(row)), len(rows))
    return max(rows[:first_address_index], key=lambda row: len(row.cells), default=NO_HEADER)


def _has_address(row: Row) -> bool:
    return any(map(resembles_email, row.cells.values()))


def _count_known_headers(row: Row) -> int:
    return len(headers.KNOWN_HEADERS.intersection(_build_header_keys(row).values()))


def _build_header_keys(row: Row) -> dict[int, str]:
    return {
        index: build_match_key(_HEADER_ANNOTATION.sub("", cell[:MAX_LABEL_LENGTH]))
        for index, cell in row.cells.items()
    }


def _map_columns(header: Row, rows: list[Row]) -> ColumnMappingSchema:
    keys = _build_header_keys(header)

    def find_columns(spellings: tuple[str, ...]) -> list[int]:
        indexes = [index for index, key in keys.items() if key in spellings]
        # The length puts "Name" before "Name (father)".
        return sorted(indexes, key=lambda i: (spellings.index(keys[i]), len(header.cells[i])))

    def find_column(spellings: tuple[str, ...]) -> int | None:
        return next(iter(find_columns(spellings)), None)

    def contains_address(column_index: int) -> bool:
        return any("@" in row.get_cell(column_index) for row in rows)

    mapping = ColumnMappingSchema(
        name=find_column(headers.FULL_NAME + headers.NAME),
        email=max(find_columns(headers.EMAIL), key=contains_address, default=None),
        class_name=find_column(headers.CLASS),
        section=find_column(headers.SECTION),
        school=find_column(headers.SCHOOL),
        club=find_column(headers.CLUB),
        role=find_column(headers.ROLE),
    )
    has_name_parts = mapping.name is None or find_column(headers.LAST_NAME) is not None
    if has_name_parts and find_column(headers.FULL_NAME) is None:
        mapping.name = find_column(headers.FIRST_NAME + headers.NAME)
        mapping.middle_name = find_column(headers.MIDDLE_NAME)
        mapping.last_name = find_column(headers.LAST_NAME)
    return mapping
