from tests.factories import create_student


def issue_password(client, student):
    return client.post(f"/students/{student.id}/password").json["password"]


def verify_password(client, student, password):
    return client.post("/auth/verify", json={"email": student.email, "password": password})


def test_issued_password_signs_in_the_right_sibling(institution, student, admin_client, client):
    sibling = create_student(institution, email=student.email)
    issue_password(admin_client, student)

    response = verify_password(client, sibling, issue_password(admin_client, sibling))

    assert response.json["profile"]["id"] == str(sibling.id)


def test_new_password_replaces_the_previous_one(student, admin_client, client):
    previous_password = issue_password(admin_client, student)

    issue_password(admin_client, student)

    assert verify_password(client, student, previous_password).status_code == 401


def test_issued_password_revokes_tokens(student, admin_client, student_client):
    issue_password(admin_client, student)

    assert student_client.get("/me").status_code == 401


def test_issued_password_is_stored_only_as_a_hash(student, admin_client):
    assert issue_password(admin_client, student) not in student.password_hash


def test_deactivated_student_gets_no_password(institution, admin_client):
    student = create_student(institution, active=False)

    assert admin_client.post(f"/students/{student.id}/password").json["code"] == "student_inactive"
