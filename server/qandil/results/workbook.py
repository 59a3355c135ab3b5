"""Layout of the results workbook."""

from io import BytesIO

from xlsxwriter import Workbook
from xlsxwriter.worksheet import Worksheet

from qandil.api.fields import Language
from qandil.results import tables
from qandil.results.labels import get_labels
from qandil.results.schemas import SeasonResults
from qandil.results.tables import TEXT_FORMAT, Table
from qandil.workbooks import HEADER_STYLE, add_sheet

HEADER_ROW_INDEX = 3
FIRST_ROW_INDEX = HEADER_ROW_INDEX + 1
FROZEN_COLUMN_COUNT = 2
HIGHLIGHTED_RANK_COUNT = 3
A4_PAPER_CODE = 9


def build_results_workbook(results: SeasonResults, language: Language) -> bytes:
    """Equal `results` give identical bytes."""
    output = BytesIO()
    workbook = Workbook(output, {"in_memory": True})
    labels = get_labels(language)
    title = labels["title"].format(name=results.institution_name, year=results.hijri_year)
    subtitle = labels["final" if results.is_final else "provisional"].format(
        time=f"{results.computed_at:%Y-%m-%d %H:%M}"
    )
    workbook.set_properties({"created": results.computed_at})

    def add_table_sheet(table: Table) -> Worksheet:
        sheet = add_sheet(workbook, table.name, language)
        sheet.write_string(0, 0, title, workbook.add_format({"bold": True, "font_size": 14}))
        sheet.write_string(1, 0, subtitle, workbook.add_format({"font_color": "#55575c"}))
        _write_table(workbook, sheet, table)
        _configure_printing(sheet)
        return sheet

    student_table = tables.build_student_table(results, language)
    for table in (student_table, *tables.build_group_tables(results, language)):
        _highlight_top_ranks(workbook, add_table_sheet(table), table)
    participation_table = tables.build_participation_table(results, language)
    _add_percentage_bars(add_table_sheet(participation_table), participation_table)
    workbook.close()
    return output.getvalue()


def _get_last_cell(table: Table) -> tuple[int, int]:
    return HEADER_ROW_INDEX + max(len(table.rows), 1), len(table.columns) - 1


def _write_table(workbook: Workbook, sheet: Worksheet, table: Table) -> None:
    for index, column in enumerate(table.columns):
        number_alignment = {"align": "center"} if index == 0 else {"align": "right", "indent": 1}
        alignment = {} if column.number_format == TEXT_FORMAT else number_alignment
        cell_format = workbook.add_format({"num_format": column.number_format, **alignment})
        header_format = workbook.add_format({**HEADER_STYLE, **alignment})
        sheet.set_column(index, index, column.width)
        sheet.write_string(HEADER_ROW_INDEX, index, column.header, header_format)
        sheet.write_column(FIRST_ROW_INDEX, index, [row[index] for row in table.rows], cell_format)
    sheet.set_row(HEADER_ROW_INDEX, 48)
    sheet.freeze_panes(FIRST_ROW_INDEX, FROZEN_COLUMN_COUNT)
    sheet.autofilter(HEADER_ROW_INDEX, 0, *_get_last_cell(table))


def _configure_printing(sheet: Worksheet) -> None:
    sheet.set_paper(A4_PAPER_CODE)
    sheet.set_landscape()
    sheet.fit_to_pages(width=1, height=0)
    sheet.repeat_rows(HEADER_ROW_INDEX)
    # Option 0 prints the gridlines.
    sheet.hide_gridlines(0)
    sheet.set_footer("&C&P / &N")


def _highlight_top_ranks(workbook: Workbook, sheet: Worksheet, table: Table) -> None:
    rank_cell = f"$A{FIRST_ROW_INDEX + 1}"
    rule = {
        "type": "formula",
        "criteria": f"=AND(ISNUMBER({rank_cell}), {rank_cell}<={HIGHLIGHTED_RANK_COUNT})",
        "format": workbook.add_format({"bold": True, "bg_color": "#fff1cf"}),
    }
    sheet.conditional_format(FIRST_ROW_INDEX, 0, *_get_last_cell(table), rule)


def _add_percentage_bars(sheet: Worksheet, table: Table) -> None:
    row_index, column_index = _get_last_cell(table)
    scale = {"min_type": "num", "min_value": 0, "max_type": "num", "max_value": 1}
    rule = {"type": "data_bar", "bar_color": "#bcdc64", **scale}
    sheet.conditional_format(FIRST_ROW_INDEX, column_index, row_index, column_index, rule)
