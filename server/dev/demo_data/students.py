"""The demo's students."""

from datetime import datetime
from functools import partial
from random import Random

from dev.demo_data.institutions import DemoSchool
from dev.demo_data.logs import seed_logs
from dev.logins import LOGINS
from qandil.auth.passwords import set_password
from qandil.models import CLUB_COUNT, School
from qandil.profiles.service import create_student

CLASS_NAMES = ("7A", "7B", "8A", "8B", "9A", "9B")
# Clubs differ in size, so their rates differ.
CLUB_WEIGHTS = (15, 13, 9, 11, 14, 8, 7, 13, 10)


def seed_generated_students(
    school: School, demo_school: DemoSchool, last_names: str, now: datetime
) -> None:
    first_names = demo_school.first_names.split()
    for first_name in Random(school.name).sample(first_names, demo_school.student_count):
        random = Random(f"{school.name} {first_name}")
        last_name = random.choice(last_names.split())
        student = create_student(
            institution_id=school.institution_id,
            school_id=school.id,
            club_id=random.choices(range(1, CLUB_COUNT + 1), CLUB_WEIGHTS)[0],
            class_name=random.choice(CLASS_NAMES),
            display_name=f"{first_name} {last_name}",
            email=f"{first_name}.{last_name}@example.org".lower(),
            now=now,
        )
        effort = random.triangular(0.15, 1.0, 0.85)
        inactive_day_count = random.choices((0, 1, 2, 4, 7), (84, 7, 3, 4, 2))[0]
        seed_logs(student.id, effort, inactive_day_count, random, now)


def seed_named_students(school: School, now: datetime) -> None:
    """Create the students in logins.json."""
    enrol_student = partial(
        create_student,
        institution_id=school.institution_id,
        school_id=school.id,
        class_name="9B",
        now=now,
    )
    random = Random(1)

    student = enrol_student(display_name="Amina Rahman", email=LOGINS["student"], club_id=1)
    set_password(student, LOGINS["password"])
    seed_logs(student.id, 1.0, 0, random, now)

    new_student = enrol_student(display_name="Sara Idris", email=LOGINS["newStudent"], club_id=2)
    set_password(new_student, LOGINS["password"])

    for display_name, class_name in (("Huda Nasser", "9A"), ("Ruqayya Nasser", "7B")):
        sibling = enrol_student(
            display_name=display_name, email=LOGINS["siblings"], club_id=5, class_name=class_name
        )
        seed_logs(sibling.id, 0.7, 0, random, now)

    deactivated = enrol_student(
        display_name="Lina Darwish", email=LOGINS["deactivatedStudent"], club_id=7
    )
    seed_logs(deactivated.id, 0.6, 8, random, now)
    deactivated.active = False
