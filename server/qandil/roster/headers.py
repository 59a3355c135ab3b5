"""The column headers and role values that the import recognises."""

from qandil.roster.text import build_match_key


def _build_keys(*comma_separated_spellings: str) -> tuple[str, ...]:
    return tuple(map(build_match_key, ",".join(comma_separated_spellings).split(",")))


# English, Indonesian and Arabic spellings. Where several match, the earliest spelling wins.
FULL_NAME = _build_keys(
    "student full name, full name, display name",
    "nama lengkap, nama lengkap siswa, nama lengkap santri",
    "الاسم الكامل, الاسم بالكامل, الاسم الرباعي, الاسم الثلاثي",
)
# These hold either the whole name or, beside a last-name column, the first name.
NAME = _build_keys(
    "student name, student's name, name of student, name of the student, pupil name",
    "learner name, child name, child's name, name, names",
    "nama siswa, nama santri, nama murid, nama peserta didik, nama",
    "اسم الطالب, اسم الطالبة, اسم التلميذ, الاسم, اسم",
    "student, pupil, siswa, santri, الطالب, الطالبة",
)
FIRST_NAME = _build_keys(
    "student first name, first name, given name, given names, forename, legal forename, first",
    "nama depan",
    "الاسم الأول",
)
MIDDLE_NAME = _build_keys("middle name, middle names", "nama tengah", "الاسم الأوسط, اسم الأب")
LAST_NAME = _build_keys(
    "student last name, last name, family name, surname, legal surname, last",
    "nama belakang, nama keluarga",
    "اسم العائلة, الاسم الأخير, العائلة, اللقب",
)
EMAIL = _build_keys(
    "student email, student's email, student email address, pupil email, email siswa, بريد الطالب",
    "email, email address, email id, primary email, mail",
    "alamat email, surel, alamat surel, pos-el",
    "البريد الإلكتروني, بريد إلكتروني, عنوان البريد الإلكتروني, البريد, الإيميل, إيميل",
    "username, user principal name, login",
    "parent email, parent's email, parent email address, guardian email, parent/guardian email",
    "contact email, email orang tua, email wali, بريد ولي الأمر, البريد الإلكتروني لولي الأمر",
)
CLASS = _build_keys(
    "class, class name, classroom, homeroom, form, tutor group, reg group",
    "rombel saat ini, rombel, rombongan belajar, tingkat - rombel, kelas",
    "الصف, الصف الدراسي, الفصل",
    "grade, grade level, year group, standard, std, tingkat",
)
SECTION = _build_keys("section, division, div", "الشعبة")
SCHOOL = _build_keys(
    "school, school name, campus",
    "sekolah, nama sekolah, madrasah",
    "المدرسة, مدرسة, اسم المدرسة",
)
CLUB = _build_keys(
    "club, club name",
    "klub, ekskul, ekstrakurikuler",
    "النادي, نادي, اسم النادي",
)
ROLE = _build_keys("role, user type", "peran", "الدور")

KNOWN_HEADERS = frozenset().union(
    FULL_NAME, NAME, FIRST_NAME, MIDDLE_NAME, LAST_NAME, EMAIL, CLASS, SECTION, SCHOOL, CLUB, ROLE
)
PASSWORD_WORDS = _build_keys("password, passcode, pwd", "sandi", "كلمة المرور, كلمة السر")
STUDENT_ROLES = _build_keys(
    "student, students, pupil, learner",
    "siswa, siswi, santri, santriwati, murid, peserta didik",
    "طالب, طالبة, تلميذ, تلميذة",
)
