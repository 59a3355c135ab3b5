"""Reading of a CSV or XLSX file into rows of text, within the import's limits."""

import csv
import io
from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing
from dataclasses import dataclass
from itertools import islice
from typing import BinaryIO, NamedTuple
from zipfile import ZipFile, is_zipfile

import chardet
from openpyxl import load_workbook
from openpyxl.cell.cell import ERROR_CODES

from qandil.errors import InvalidInputError
from qandil.roster.text import clean_text, resembles_email

MAX_FILE_BYTES = 5 * 1024**2
MAX_UNPACKED_BYTES = 30 * 1024**2
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 200
# Above the limit of every field, so that a truncated cell is still refused as too long.
MAX_CELL_LENGTH = 300
# Title and header rows, which are allowed in addition to MAX_ROW_COUNT.
MAX_HEADER_ROW_COUNT = 50
# Excel's own limit. A sheet that is formatted to its end has this many empty rows.
MAX_SCANNED_ROW_COUNT = 2**20

DELIMITERS = ",;\t|"
# Names give a detector little evidence, so it chooses only among encodings that schools use.
ENCODINGS = (
    *("utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "utf-32"),
    *("cp1252", "cp1254", "cp1256"),
)


class RosterFileError(InvalidInputError):
    def __init__(self, code: str, detail: str) -> None:
        super().__init__({"file": detail}, code)


class Row(NamedTuple):
    # As a spreadsheet shows it, from 1.
    number: int
    # The non-empty cells by zero-based column index.
    cells: dict[int, str]

    def get_cell(self, column_index: int | None) -> str:
        return "" if column_index is None else clean_text(self.cells.get(column_index, ""))


@dataclass(frozen=True)
class Spreadsheet:
    # Non-empty rows of the visible sheets. The one sheet of a CSV file has an empty name.
    rows_by_sheet_name: dict[str, list[Row]]
    # False for a single-byte encoding, which detection can get wrong.
    is_unicode: bool = True


RawSheet = tuple[str, Iterable[Sequence[object]]]


def read_spreadsheet(file: BinaryIO) -> Spreadsheet:
    """Raises RosterFileError if `file` is unreadable or exceeds a limit."""
    if is_zipfile(file):
        return _read_xlsx(file)
    file.seek(0)
    return _read_csv(file.read())


def _read_xlsx(file: BinaryIO) -> Spreadsheet:
    try:
        unpacked_bytes = sum(member.file_size for member in ZipFile(file).infolist())
        if unpacked_bytes > MAX_UNPACKED_BYTES:
            raise RosterFileError(
                "roster_unpacked_too_large",
                f"unpacks to {unpacked_bytes} bytes; the limit is {MAX_UNPACKED_BYTES}",
            )
        return Spreadsheet(_collect_rows(_iterate_visible_sheets(file)))
    except RosterFileError:
        raise
    # openpyxl has no error type of its own: a damaged part raises any built-in exception.
    except Exception as error:
        raise RosterFileError("roster_unreadable", "is not a valid XLSX workbook") from error


def _iterate_visible_sheets(file: BinaryIO) -> Iterator[RawSheet]:
    with closing(load_workbook(file, read_only=True, data_only=True)) as workbook:
        for sheet in workbook.worksheets:
            if sheet.sheet_state == "visible":
                # Some exporters declare a smaller range than they write.
                sheet.reset_dimensions()
                yield sheet.title, sheet.iter_rows(max_col=MAX_COLUMN_COUNT, values_only=True)


def _read_csv(content: bytes) -> Spreadsheet:
    detection = chardet.detect(content, max_bytes=MAX_FILE_BYTES, include_encodings=ENCODINGS)
    encoding = detection["encoding"]
    if encoding is None:
        raise RosterFileError("roster_unreadable", "is neither CSV text nor an XLSX workbook")
    text = content.decode(encoding, errors="replace")
    rows_by_sheet_name = _collect_rows([("", _parse_csv(text, _choose_delimiter(text)))])
    return Spreadsheet(rows_by_sheet_name, is_unicode=encoding.lower().startswith("utf"))


def _choose_delimiter(text: str) -> str:
    """Return the delimiter that isolates the most addresses, or else occurs in the most lines."""
    lines = text[:65536].replace('"', "").splitlines()

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        address_count = sum(resembles_email(c) for line in lines for c in line.split(delimiter))
        return address_count, sum(delimiter in line for line in lines)

    return max(DELIMITERS, key=score_delimiter)


def _parse_csv(text: str, delimiter: str) -> Iterator[list[str]]:
    # Without `strict`, an unclosed quote would silently absorb all later rows.
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    line_number = 1
    try:
        for cells in reader:
            yield cells
            line_number = reader.line_num + 1
    except csv.Error as error:
        detail = f"the row at line {line_number} is not valid CSV ({error}); check its quotes"
        raise RosterFileError("roster_malformed_csv", detail) from error


def _collect_rows(sheets: Iterable[RawSheet]) -> dict[str, list[Row]]:
    raw_rows = (
        (sheet_name, row_number, values)
        for sheet_name, rows in sheets
        for row_number, values in enumerate(rows, start=1)
    )
    filled_rows = (
        (sheet_name, Row(row_number, cells))
        for sheet_name, row_number, values in islice(raw_rows, MAX_SCANNED_ROW_COUNT)
        if any(values) and (cells := _format_cells(values))
    )
    rows_by_sheet_name: dict[str, list[Row]] = {}
    for sheet_name, row in islice(filled_rows, MAX_ROW_COUNT + MAX_HEADER_ROW_COUNT):
        rows_by_sheet_name.setdefault(sheet_name, []).append(row)
    if next(filled_rows, None) or next(raw_rows, None):
        raise RosterFileError("roster_too_many_rows", f"has more than {MAX_ROW_COUNT} rows")
    if not rows_by_sheet_name:
        raise RosterFileError("roster_empty", "has no rows")
    return rows_by_sheet_name


def _format_cells(values: Sequence[object]) -> dict[int, str]:
    """A formula error such as #N/A counts as empty."""
    return {
        index: text
        for index, value in enumerate(values[:MAX_COLUMN_COUNT])
        if value is not None
        and (text := str(value)[:MAX_CELL_LENGTH].strip())
        and text not in ERROR_CODES
    }
