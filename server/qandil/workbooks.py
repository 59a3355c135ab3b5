"""Creation and download of XLSX workbooks."""

from io import BytesIO

from flask import Response, send_file
from xlsxwriter import Workbook
from xlsxwriter.worksheet import Worksheet

from qandil.api.fields import Language
from qandil.api.schemas import Schema

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
HEADER_STYLE = {
    "bold": True,
    "font_color": "#ffffff",
    "bg_color": "#241d52",
    "text_wrap": True,
    "valign": "vcenter",
}


class WorkbookQuery(Schema):
    language: Language = "en"


def add_sheet(workbook: Workbook, name: str, language: Language) -> Worksheet:
    """Add a sheet on which a string is always written as text, never as a formula or link."""
    sheet: Worksheet = workbook.add_worksheet(name)
    sheet.add_write_handler(str, Worksheet.write_string)
    if language == "ar":
        sheet.right_to_left()
    return sheet


def send_workbook(content: bytes, base_name: str) -> Response:
    return send_file(
        BytesIO(content), XLSX_MEDIA_TYPE, as_attachment=True, download_name=f"{base_name}.xlsx"
    )
