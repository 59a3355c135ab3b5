"""Times around the end of the factories' season, and access to its exported workbook."""

from datetime import UTC, datetime
from io import BytesIO

from openpyxl import load_workbook

from qandil.results.workbook import HEADER_ROW_INDEX

LAST_DAY_TIME = datetime(2027, 3, 9, 20, tzinfo=UTC)
EID_TIME = datetime(2027, 3, 10, 9, tzinfo=UTC)
FINAL_TIME = datetime(2027, 3, 13, tzinfo=UTC)
NEXT_START_DATE = "2028-01-28"


def download_results(client, season_index=0, language="en"):
    season_id = client.get("/seasons").json["items"][season_index]["id"]
    response = client.get(f"/seasons/{season_id}/results?language={language}")
    assert response.status_code == 200
    return response.data


def open_results(client, language="en"):
    return load_workbook(BytesIO(download_results(client, language=language)))


def read_sheet(client, sheet_name="Students"):
    """Return each row of the sheet as a dictionary by header."""
    header, *rows = list(open_results(client)[sheet_name].values)[HEADER_ROW_INDEX:]
    return [dict(zip(header, row, strict=True)) for row in rows]


def read_ranks(client):
    return [(row["Rank"], row["Name"]) for row in read_sheet(client)]
