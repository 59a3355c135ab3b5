import tempfile
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from hypothesis import given, strategies
from openpyxl import load_workbook

from qandil.club_names import CLUB_NAMES
from qandil.roster import sheets
from tests.roster.files import build_csv, build_xlsx, save_workbook, upload_file

ROSTER = build_csv("Name,Email", "Amina,amina@example.org")
COLUMNS_PATH = "/students/import/columns"


def build_zip(member_size):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("[Content_Types].xml", b" " * member_size)
    return output.getvalue()


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "roster_empty", id="empty"),
        pytest.param(b"Name,Email", "roster_empty", id="header only"),
        pytest.param(b"Name,Class\nAmina,9B", "roster_column_missing", id="no e-mail column"),
        pytest.param(b"%PDF-1.7\n\x00\x01\x02", "roster_unreadable", id="PDF"),
        pytest.param(build_zip(10), "roster_unreadable", id="other archive"),
        pytest.param(build_xlsx(List=[["Name"]])[:2000], "roster_unreadable", id="truncated"),
        pytest.param(b"a,b\n" * 21_000, "roster_too_many_rows", id="row limit"),
        pytest.param(b"a" * 2 * sheets.MAX_FILE_BYTES, "payload_too_large", id="size limit"),
    ],
)
def test_refuses_an_unusable_file(admin_client, content, expected_code):
    assert upload_file(admin_client, content).json["code"] == expected_code


def test_refuses_a_workbook_above_the_unpacked_size_limit(admin_client):
    response = upload_file(admin_client, build_zip(sheets.MAX_UNPACKED_BYTES + 1))

    assert response.json["code"] == "roster_unpacked_too_large"


@given(row=strategies.binary() | strategies.text().map(str.encode))
def test_no_name_causes_a_server_error(admin_client, row):
    content = b"Email,School,Club,Name\nhome@example.org,First School,ARTS," + row

    assert upload_file(admin_client, content).status_code in {200, 422}


def test_an_unclosed_quote_is_refused_with_its_line(admin_client):
    content = build_csv("Name,Email", '"Amina,amina@example.org', "Bilal,bilal@example.org")

    error = upload_file(admin_client, content).json

    assert error["code"] == "roster_malformed_csv"
    assert "line 2" in error["message"]


@pytest.mark.parametrize("file_name", ["../roster.csv", "الطلاب", "x" * 300, "roster.xlsx"])
def test_the_file_name_does_not_matter(admin_client, file_name):
    assert upload_file(admin_client, ROSTER, file_name=file_name).status_code == 200


@pytest.mark.parametrize("content", [ROSTER, b""], ids=["read", "refused"])
def test_an_upload_is_deleted(admin_client, monkeypatch, tmp_path, content):
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path))

    upload_file(admin_client, content, file_name="../roster.csv")

    assert list(tmp_path.iterdir()) == []


def test_an_unrecognised_column_is_offered_but_not_mapped(admin_client):
    content = build_csv("Name,Contact", "Amina,", "Bilal,bilal@example.org")

    body = upload_file(admin_client, content, COLUMNS_PATH).json

    assert (body["mapping"]["name"], body["mapping"]["email"]) == (0, None)
    assert body["columns"][1] == {
        "index": 1,
        "letter": "B",
        "header": "Contact",
        "sample": "bilal@example.org",
    }


def test_a_password_column_is_not_offered(admin_client):
    content = build_csv("Name,Password [Required],Email", "Amina,secret,amina@example.org")

    columns = upload_file(admin_client, content, COLUMNS_PATH).json["columns"]

    assert [column["header"] for column in columns] == ["Name", "Email"]


@pytest.mark.parametrize("language", CLUB_NAMES)
def test_a_template_filled_from_its_choices_is_imported(admin_client, language):
    template = admin_client.get(f"/students/import/template?language={language}")
    workbook = load_workbook(BytesIO(template.data))
    choices = workbook["Choices"]
    workbook.active.append(
        ["Amina", "a@example.org", "9B", choices["D1"].value, choices["E4"].value]
    )

    report = upload_file(admin_client, save_workbook(workbook)).json

    placement = report["createdRows"][0]["placement"]
    assert (placement["className"], placement["clubId"]) == ("9B", 4)
