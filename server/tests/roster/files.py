"""Roster files and uploads for tests."""

from io import BytesIO

from openpyxl import Workbook

from qandil.roster.reader import read_roster
from qandil.roster.sheets import read_spreadsheet


def build_csv(*lines, encoding="utf-8"):
    return "\r\n".join(lines).encode(encoding)


def build_xlsx(hidden_sheet_name=None, **rows_by_sheet_name):
    workbook = Workbook()
    for name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(name)
        sheet.sheet_state = "hidden" if name == hidden_sheet_name else "visible"
        for row in rows:
            sheet.append(row)
    return save_workbook(workbook)


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def read_file(content, mapping=None):
    return read_roster(read_spreadsheet(BytesIO(content)), mapping)


def upload_file(client, content, path="/students/import", file_name="roster.csv", **fields):
    return client.post(path, data={"file": (BytesIO(content), file_name), **fields})
