"""Extraction of student rows from a spreadsheet. Values are not validated here."""

from dataclasses import dataclass, replace

from qandil.roster.schemas import ColumnMappingSchema
from qandil.roster.sheets import RosterFileError, Row, Spreadsheet
from qandil.roster.tables import find_tables, get_main_table


@dataclass(frozen=True, slots=True)
class RosterEntry:
    """The text of one row. A missing column and an empty cell both give an empty string."""

    sheet_name: str | None
    row_number: int
    name: str
    email: str
    class_name: str
    school: str
    club: str
    role: str


@dataclass(frozen=True)
class Roster:
    entries: list[RosterEntry]
    ignored_sheet_names: list[str]
    is_unicode: bool


def read_roster(spreadsheet: Spreadsheet, mapping: ColumnMappingSchema | None = None) -> Roster:
    """Read every sheet that has name and e-mail columns.

    `mapping` replaces the recognised columns of the main table and of tables with its header.
    Raises RosterFileError if no sheet has both columns, or if there is no student row.
    """
    tables = find_tables(spreadsheet)
    if mapping is not None:
        main_header = get_main_table(tables).header
        tables = [
            replace(table, mapping=mapping) if table.header.cells == main_header.cells else table
            for table in tables
        ]
    if missing_fields := get_main_table(tables).missing_fields:
        detail = f"has no recognised column for {' and '.join(missing_fields)}; pass `mapping`"
        raise RosterFileError("roster_column_missing", detail)

    complete_tables = [table for table in tables if not table.missing_fields]
    entries = (
        _read_entry(row, table.mapping, table.sheet_name if len(complete_tables) > 1 else None)
        for table in complete_tables
        for row in table.rows
    )
    # A row with neither value is a second header row or a pre-numbered blank line.
    student_entries = [entry for entry in entries if entry.name or entry.email]
    if not student_entries:
        raise RosterFileError("roster_empty", "has no student rows below the header")
    ignored_sheet_names = [table.sheet_name for table in tables if table.missing_fields]
    return Roster(student_entries, ignored_sheet_names, spreadsheet.is_unicode)


def _read_entry(row: Row, mapping: ColumnMappingSchema, sheet_name: str | None) -> RosterEntry:
    return RosterEntry(
        sheet_name=sheet_name,
        row_number=row.number,
        name=_join_cells(row, mapping.name, mapping.middle_name, mapping.last_name),
        email=row.get_cell(mapping.email),
        # Some exporters write the class 9 as 9.0.
        class_name=_join_cells(row, mapping.class_name, mapping.section).removesuffix(".0"),
        school=row.get_cell(mapping.school),
        club=row.get_cell(mapping.club),
        role=row.get_cell(mapping.role),
    )


def _join_cells(row: Row, *column_indexes: int | None) -> str:
    return " ".join(filter(None, map(row.get_cell, column_indexes)))
