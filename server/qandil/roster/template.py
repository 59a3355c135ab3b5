"""The empty roster that an admin fills in."""

from collections.abc import Sequence
from io import BytesIO

from xlsxwriter import Workbook
from xlsxwriter.utility import xl_range_abs

from qandil.api.fields import Language
from qandil.club_names import CLUB_NAMES
from qandil.roster.sheets import MAX_ROW_COUNT
from qandil.workbooks import HEADER_STYLE, add_sheet

SHEET_NAMES: dict[Language, str] = {"en": "Students", "ar": "الطلاب", "id": "Siswa"}
HEADERS: dict[Language, tuple[str, ...]] = {
    "en": ("Name", "E-mail", "Class", "School", "Club"),
    "ar": ("الاسم", "البريد الإلكتروني", "الصف", "المدرسة", "النادي"),
    "id": ("Nama", "E-mail", "Kelas", "Sekolah", "Klub"),
}
COLUMN_WIDTHS = (32, 34, 12, 32, 36)
SCHOOL_COLUMN_INDEX = 3
CLUB_COLUMN_INDEX = 4


def build_template(school_names: Sequence[str], language: Language) -> bytes:
    """Return a workbook with a header row and drop-down lists of schools and clubs."""
    output = BytesIO()
    workbook = Workbook(output, {"in_memory": True})
    sheet = add_sheet(workbook, SHEET_NAMES[language], language)
    # The text format stops Excel from turning a class such as 7-1 into a date.
    text_format = workbook.add_format({"num_format": "@"})
    for index, width in enumerate(COLUMN_WIDTHS):
        sheet.set_column(index, index, width, text_format)
    sheet.set_row(0, 24)
    sheet.write_row(0, 0, HEADERS[language], workbook.add_format(HEADER_STYLE))
    sheet.freeze_panes(1, 0)

    choice_sheet = add_sheet(workbook, "Choices", language)
    choice_sheet.hide()
    club_names = list(CLUB_NAMES[language].values())
    for index, choices in ((SCHOOL_COLUMN_INDEX, school_names), (CLUB_COLUMN_INDEX, club_names)):
        choice_sheet.write_column(0, index, choices)
        source = f"=Choices!{xl_range_abs(0, index, max(len(choices) - 1, 0), index)}"
        sheet.data_validation(
            1, index, MAX_ROW_COUNT, index, {"validate": "list", "source": source}
        )
    workbook.close()
    return output.getvalue()
