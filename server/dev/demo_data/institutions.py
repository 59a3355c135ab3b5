"""The demo's institutions, schools and names."""

from typing import NamedTuple

from tzlocal import get_localzone_name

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


FEMALE_NAMES = "Aisha Fatima Hafsa Hana Iman Khadija Layla Maryam Nadia Noor Safiya Salma Zainab"
MALE_NAMES = "Adam Bilal Faris Hamza Hassan Ibrahim Idris Ismail Omar Sami Tariq Yusuf Zayd"

MAIN_INSTITUTION = DemoInstitution(
    name="Al-Noor Academy",
    # The developer's own zone, so that the server's today is the device's today.
    time_zone=get_localzone_name() or "UTC",
    admin_name="Sumayya Qureshi",
    admin_email=LOGINS["admin"],
    schools=(
        DemoSchool("Al-Noor Girls' School", 58, FEMALE_NAMES),
        DemoSchool("Al-Noor Boys' School", 46, MALE_NAMES),
        DemoSchool("Al-Noor Hifz College", 20, MALE_NAMES),
    ),
    last_names="Abdi Ahmed Ali Aziz Begum Farouk Haddad Hussain Karim Khan Malik Osman Siddiqui",
)
INSTITUTIONS = (
    MAIN_INSTITUTION,
    DemoInstitution(
        name="Pesantren Darul Hikmah",
        time_zone="Asia/Jakarta",
        admin_name="Ahmad Fauzi",
        admin_email="admin.darul-hikmah@example.org",
        schools=(
            DemoSchool("MTs Darul Hikmah Putri", 38, "Annisa Dewi Fitri Nabila Nurul Siti Zahra"),
            DemoSchool("MTs Darul Hikmah Putra", 34, "Arif Fajar Farhan Ilham Naufal Rafi Rizki"),
        ),
        last_names="Hakim Harahap Hidayat Kurnia Lubis Maulana Nasution Permana Siregar Wijaya",
    ),
    DemoInstitution(
        name="Madrasah Al-Falah",
        time_zone=MAIN_INSTITUTION.time_zone,
        admin_name="Yahya Mansour",
        admin_email=LOGINS["newAdmin"],
        schools=(DemoSchool("Al-Falah Secondary School"),),
    ),
)
