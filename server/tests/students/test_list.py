import pytest

from tests.factories import create_institution, create_school, create_student
from tests.queries import record_queries


def list_names(client, **query):
    response = client.get("/students", query_string=query)
    return [student["displayName"] for student in response.json["items"]]


def test_new_institution_has_no_students(admin_client):
    assert admin_client.get("/students").json == {"items": [], "nextCursor": None}


def test_students_are_sorted_without_regard_to_case_or_accents(institution, admin_client):
    for name in ("Zaid", "bilal", "Émir", "Amina"):
        create_student(institution, display_name=name)

    assert list_names(admin_client) == ["Amina", "bilal", "Émir", "Zaid"]


def test_students_of_other_institutions_are_not_listed(admin_client):
    create_student(create_institution())

    assert list_names(admin_client) == []


@pytest.mark.parametrize("search", ["RAHM", "parent@", "9b", " rahman  amina ", "amina 9B"])
def test_search_matches_name_email_and_class(institution, admin_client, search):
    create_student(
        institution, display_name="Amina Rahman", email="parent@example.org", class_name="9B"
    )
    create_student(institution, display_name="Bilal Khan", class_name="10A")

    assert list_names(admin_client, search=search) == ["Amina Rahman"]


@pytest.mark.parametrize("character", ["%", "_", "\\", ".", "[", "*"])
def test_search_treats_pattern_characters_as_text(institution, admin_client, character):
    create_student(institution, display_name="Amina", class_name=f"9{character}B")
    create_student(institution, display_name="Bilal", class_name="9AB")

    assert list_names(admin_client, search=f"9{character}B") == ["Amina"]


@pytest.mark.parametrize(
    ("name", "search"), [("Émir", "éMIR"), ("أحمد", "احمد"), ("فاطمة", "فاطمه")]
)
def test_search_matches_other_forms_of_a_letter(institution, admin_client, name, search):
    create_student(institution, display_name=name)

    assert list_names(admin_client, search=search) == [name]


@pytest.mark.parametrize(
    ("fields", "query"),
    [
        ({"club_id": 4}, {"clubId": 4}),
        ({"class_name": "9B"}, {"className": "9B"}),
        ({"active": False}, {"active": "false"}),
        ({"email": "parent@example.org"}, {"email": "Parent@Example.org"}),
    ],
)
def test_filter_selects_matching_students(institution, admin_client, fields, query):
    create_student(institution, display_name="Amina", **fields)
    create_student(institution, display_name="Bilal")

    assert list_names(admin_client, **query) == ["Amina"]


def test_school_filter_selects_its_students(institution, admin_client):
    school = create_school(institution)
    create_student(institution, display_name="Amina", school_id=school.id)
    create_student(institution, display_name="Bilal")

    assert list_names(admin_client, schoolId=school.id) == ["Amina"]


def test_pages_hold_each_of_several_students_with_one_name(institution, admin_client):
    expected_ids = [str(create_student(institution, display_name="A: B").id) for _ in range(3)]

    first_page = admin_client.get("/students?limit=2").json
    last_page = admin_client.get("/students", query_string={"cursor": first_page["nextCursor"]})

    listed_ids = [student["id"] for student in first_page["items"] + last_page.json["items"]]
    assert listed_ids == sorted(expected_ids)


def test_next_page_skips_nobody_after_a_deletion(institution, admin_client):
    for name in ("Amina", "Bilal"):
        create_student(institution, display_name=name)
    first_page = admin_client.get("/students?limit=1").json

    admin_client.delete(f"/students/{first_page['items'][0]['id']}")

    assert list_names(admin_client, cursor=first_page["nextCursor"]) == ["Bilal"]


def test_malformed_cursor_is_refused(admin_client):
    assert admin_client.get("/students?cursor=Amina").status_code == 422


@pytest.mark.parametrize("path", ["/students", "/classes", "/schools"])
def test_query_count_does_not_grow_with_rows(institution, student, admin_client, path):
    with record_queries() as initial_queries:
        admin_client.get(path)
    for index in range(5):
        create_student(institution, school_id=create_school(institution).id, class_name=f"{index}A")

    with record_queries() as queries:
        admin_client.get(path)

    assert len(queries) == len(initial_queries)


def test_class_names_are_distinct_and_in_numeric_order(institution, admin_client):
    for class_name in ("10A", "9B", None, "9B", "9a"):
        create_student(institution, class_name=class_name)

    assert admin_client.get("/classes").json["items"] == ["9a", "9B", "10A"]


def test_class_names_follow_the_school_filter(institution, admin_client):
    school = create_school(institution)
    create_student(institution, class_name="7A", school_id=school.id)
    create_student(institution, class_name="9B")

    assert admin_client.get(f"/classes?schoolId={school.id}").json["items"] == ["7A"]
