import pytest

from qandil.roster.schemas import ColumnMappingSchema
from tests.roster.files import build_csv, build_xlsx, read_file

AMINA = ("Amina Rahman", "amina@example.org", "9B")
BILAL = ("Bilal Khan", "bilal@example.org", "10A")
HEADER = ("Name", "Email", "Class")


def read_students(content, mapping=None):
    return [(e.name, e.email, e.class_name) for e in read_file(content, mapping).entries]


@pytest.mark.parametrize("delimiter", [",", ";", "\t", "|", ", "])
def test_reads_each_usual_delimiter(delimiter):
    assert read_students(build_csv(delimiter.join(HEADER), delimiter.join(AMINA))) == [AMINA]


def test_commas_inside_values_do_not_select_the_delimiter():
    content = build_csv("Name;Email;Notes, other", "Khan, Bilal;bilal@example.org;a, b, c")

    assert read_students(content) == [("Khan, Bilal", "bilal@example.org", "")]


@pytest.mark.parametrize(
    ("encoding", "names"),
    [
        ("utf-8", ["عائشة يوسف", "ഫാത്തിമ", "马明", "Zoé Haddad"]),
        ("utf-8-sig", ["عائشة يوسف"]),
        ("utf-16", ["Ayşe Yılmaz"]),
        ("utf-16-le", ["Ayşe Yılmaz"]),
        ("cp1252", ["Aïcha Benoît", "Sa’id Omar", "José Núñez"]),
        ("cp1254", ["Ayşe Yılmaz", "Çağrı Öztürk", "Ömer Kılıç"]),
        ("cp1256", ["محمد عبد الله", "فاطمة الزهراء", "عمر خالد"]),
    ],
)
def test_decodes_names(encoding, names):
    lines = [f"{name},parent@example.org" for name in names]

    entries = read_file(build_csv("Name,Email", *lines, encoding=encoding)).entries

    assert [entry.name for entry in entries] == names


@pytest.mark.parametrize(
    "header",
    [
        "NAME,E-MAIL,CLASS",
        "student_name,emailAddress,Grade",
        " Full Name *,Email (required),Form",
        "Nama Lengkap,Surel,Kelas",
        "اسم الطالب,البريد الإلكتروني,الصف",
        "الإسم,البريد الالكتروني,الفصـــل",
    ],
)
def test_recognises_header_spellings(header):
    assert read_students(build_csv(header, ",".join(AMINA))) == [AMINA]


@pytest.mark.parametrize(
    ("name_headers", "name_cells"),
    [
        ("First Name [Required],Last Name [Required]", "Amina Noor,Rahman"),
        ("Surname,Name", "Rahman,Amina Noor"),
        ("givenName,middleName,familyName", "Amina,Noor,Rahman"),
        ("Full name,Family name", "Amina Noor Rahman,Rahman"),
        ("Name,First name", "Amina Noor Rahman,Amina"),
        ("Name (father),Name", "Yusuf Rahman,Amina Noor Rahman"),
    ],
)
def test_builds_the_whole_name(name_headers, name_cells):
    content = build_csv(f"{name_headers},Email", f"{name_cells},amina@example.org")

    assert read_file(content).entries[0].name == "Amina Noor Rahman"


@pytest.mark.parametrize(
    ("email_headers", "email_cells"),
    [
        ("Parent email,Student email", "parent@example.org,amina@example.org"),
        ("Username,Parent email", "amina01,amina@example.org"),
        ("Email,username", ",amina@example.org"),
    ],
)
def test_prefers_the_most_specific_column_that_holds_addresses(email_headers, email_cells):
    content = build_csv(f"Name,{email_headers}", f"Amina,{email_cells}")

    assert read_file(content).entries[0].email == "amina@example.org"


def test_skips_title_rows_and_a_second_header_row():
    rows = [
        ["Daftar Peserta Didik"],
        ["Email:", "kantor@example.org"],
        ["Kelas:", "Semua"],
        ["No", "Nama", "NISN", "E-Mail", "Data Ayah", None, "Rombel Saat Ini"],
        [None, None, None, None, "Nama", "Pekerjaan"],
        [1, "Amina Rahman", "0012", "amina@example.org", "Yusuf", "Guru", "9B"],
    ]

    assert read_students(build_xlsx(Siswa=rows)) == [AMINA]


def test_skips_a_repeated_header():
    assert read_students(build_xlsx(List=[HEADER, AMINA, HEADER, BILAL])) == [AMINA, BILAL]


def test_row_numbers_count_title_and_empty_rows():
    content = build_csv("Class list", "", "Name,Email", ",", "Amina,amina@example.org")

    assert read_file(content).entries[0].row_number == 5


def test_removes_invisible_characters_and_extra_spaces():
    line = '"\u200fAmina\u00a0_x000D_\n Rahman",\u200bamina@example.org ,9B'

    assert read_students(build_csv(",".join(HEADER), line)) == [AMINA]


@pytest.mark.parametrize(("cell", "expected"), [(9, "9"), ("9.0", "9"), (7.1, "7.1"), ("#N/A", "")])
def test_reads_a_numeric_class_and_a_formula_error(cell, expected):
    content = build_xlsx(List=[HEADER, ["Amina", "amina@example.org", cell]])

    assert read_file(content).entries[0].class_name == expected


def test_appends_the_section_to_the_class():
    content = build_csv("Name,Email,Class,Division", "Amina,amina@example.org,9,B")

    assert read_file(content).entries[0].class_name == "9 B"


def test_reads_every_sheet_that_lists_students():
    entries = read_file(build_xlsx(Girls=[HEADER, AMINA], Boys=[HEADER, BILAL])).entries

    assert [(e.sheet_name, e.name) for e in entries] == [("Girls", AMINA[0]), ("Boys", BILAL[0])]


def test_reports_a_sheet_without_student_columns():
    content = build_xlsx(Notes=[["Ask the office"], ["before"], ["editing"]], List=[HEADER, AMINA])

    assert read_file(content).ignored_sheet_names == ["Notes"]


def test_ignores_a_hidden_sheet():
    content = build_xlsx("Leavers", Leavers=[HEADER, BILAL], List=[HEADER, AMINA])

    assert read_students(content) == [AMINA]


@pytest.mark.parametrize("header_lines", [["Class:,9B", "Who,Contact,Group"], []])
def test_a_mapping_reads_a_file_with_unknown_or_no_headers(header_lines):
    mapping = ColumnMappingSchema(name=0, email=1, class_name=2)

    assert read_students(build_csv(*header_lines, ",".join(AMINA)), mapping) == [AMINA]
