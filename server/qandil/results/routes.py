from datetime import datetime
from uuid import UUID

from flask import Response

from qandil.api.routing import ApiBlueprint
from qandil.auth.callers import AdminCaller
from qandil.models import Season
from qandil.ownership import get_owned
from qandil.results.archive import load_results
from qandil.results.workbook import build_results_workbook
from qandil.threads import run_in_thread
from qandil.workbooks import XLSX_MEDIA_TYPE, WorkbookQuery, send_workbook

blueprint = ApiBlueprint("results", __name__)


@blueprint.operation("GET", "/seasons/<uuid:season_id>/results", media_type=XLSX_MEDIA_TYPE)
def export_results(
    caller: AdminCaller, season_id: UUID, query: WorkbookQuery, now: datetime
) -> Response:
    """Download the students, the club and school standings and the daily participation."""
    results = load_results(get_owned(Season, season_id, caller.institution_id), now)
    content = run_in_thread(build_results_workbook, results, query.language)
    return send_workbook(content, f"qandil-results-{results.hijri_year}")
