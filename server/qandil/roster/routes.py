from datetime import datetime

from flask import Response

from qandil.api.routing import ApiBlueprint
from qandil.auth.callers import AdminCaller
from qandil.roster import service
from qandil.roster.reader import read_roster
from qandil.roster.schemas import (
    ImportReportSchema,
    RosterColumnsSchema,
    RosterImportSchema,
    RosterUploadSchema,
)
from qandil.roster.sheets import MAX_FILE_BYTES
from qandil.roster.tables import find_tables, get_main_table, list_columns
from qandil.roster.template import build_template
from qandil.roster.uploads import read_upload
from qandil.workbooks import XLSX_MEDIA_TYPE, WorkbookQuery, send_workbook

# The file, plus the other form fields and the multipart headers.
MAX_BODY_BYTES = MAX_FILE_BYTES + 8 * 1024

blueprint = ApiBlueprint("roster", __name__)


@blueprint.operation("POST", "/students/import", max_body_bytes=MAX_BODY_BYTES)
def import_roster(
    caller: AdminCaller, form: RosterImportSchema, now: datetime
) -> ImportReportSchema:
    """Enrol and update the students of a CSV or XLSX file. `dryRun` only reports the changes."""
    roster = read_roster(read_upload(form.file), form.mapping)
    return service.import_roster(caller.institution_id, roster, form, now)


@blueprint.operation("POST", "/students/import/columns", max_body_bytes=MAX_BODY_BYTES)
def detect_columns(caller: AdminCaller, form: RosterUploadSchema) -> RosterColumnsSchema:
    """List the columns of a roster file and the fields that they are recognised as."""
    table = get_main_table(find_tables(read_upload(form.file)))
    return RosterColumnsSchema(columns=list_columns(table), mapping=table.mapping)


@blueprint.operation("GET", "/students/import/template", media_type=XLSX_MEDIA_TYPE)
def download_template(caller: AdminCaller, query: WorkbookQuery) -> Response:
    school_names = [school.name for school in service.list_schools(caller.institution_id)]
    return send_workbook(build_template(school_names, query.language), "qandil-roster")
