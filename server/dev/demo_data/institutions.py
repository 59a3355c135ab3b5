"""The demo's institutions and schools."""

from typing import NamedTuple

from tzlocal import get_localzone_name

from dev.demo_data import names
from dev.logins import LOGINS


class DemoSchool(NamedTuple):
    name: str
    student_count: int = 0
    first_names: str = ""


class DemoInstitution(NamedTuple):
    name: str
    time_zone: str
    admin_name: str
    admin_email: str
    schools: tuple[DemoSchool, ...]
    last_names: str = ""


MAIN_INSTITUTION = DemoInstitution(
    name="Al-Noor Academy",
    # The developer's own zone, so that the server's today is the device's today.
    time_zone=get_localzone_name() or "UTC",
    admin_name="Sumayya Qureshi",
    admin_email=LOGINS["admin"],
    schools=(
        DemoSchool("Al-Noor Girls' School", 58, names.FEMALE_NAMES),
        DemoSchool("Al-Noor Boys' School", 46, names.MALE_NAMES),
        DemoSchool("Al-Noor Hifz College", 20, names.COLLEGE_MALE_NAMES),
    ),
    last_names=names.LAST_NAMES,
)
INSTITUTIONS = (
    MAIN_INSTITUTION,
    DemoInstitution(
        name="Pesantren Darul Hikmah",
        time_zone="Asia/Jakarta",
        admin_name="Ahmad Fauzi",
        admin_email="admin.darul-hikmah@example.org",
        schools=(
            DemoSchool("MTs Darul Hikmah Putri", 38, names.INDONESIAN_FEMALE_NAMES),
            DemoSchool("MTs Darul Hikmah Putra", 34, names.INDONESIAN_MALE_NAMES),
        ),
        last_names=names.INDONESIAN_LAST_NAMES,
    ),
    DemoInstitution(
        name="Madrasah Al-Falah",
        time_zone=MAIN_INSTITUTION.time_zone,
        admin_name="Yahya Mansour",
        admin_email=LOGINS["newAdmin"],
        schools=(DemoSchool("Al-Falah Secondary School"),),
    ),
)
