"""The texts of the results workbook."""

from qandil.api.fields import Language

LANGUAGES: tuple[Language, ...] = ("en", "ar", "id")
# Each text in the order of LANGUAGES.
LABELS = {
    "title": ("{name} – Ramadan {year}", "{name} – رمضان {year}", "{name} – Ramadan {year}"),
    "final": ("Final results", "النتائج النهائية", "Hasil akhir"),
    "provisional": (
        "Provisional results as of {time}",
        "نتائج مؤقتة حتى {time}",
        "Hasil sementara per {time}",
    ),
    "students": ("Students", "الطلاب", "Siswa"),
    "clubs": ("Clubs", "النوادي", "Klub"),
    "schools": ("Schools", "المدارس", "Sekolah"),
    "participation": ("Participation", "المشاركة", "Partisipasi"),
    "rank": ("Rank", "الترتيب", "Peringkat"),
    "deactivated": ("Deactivated", "معطَّل", "Nonaktif"),
    "name": ("Name", "الاسم", "Nama"),
    "school": ("School", "المدرسة", "Sekolah"),
    "class": ("Class", "الصف", "Kelas"),
    "club": ("Club", "النادي", "Klub"),
    "score": ("Score", "النقاط", "Skor"),
    "skill_coins": ("Skill Coins", "عملات المهارة", "Koin Skill"),
    "club_coins": ("Club coins", "عملات النادي", "Koin klub"),
    "activities": ("Activities", "الأنشطة", "Aktivitas"),
    "quran_pages": ("Quran pages", "صفحات القرآن", "Halaman Al-Qur'an"),
    "best_streak": ("Best streak", "أفضل سلسلة", "Runtunan terbaik"),
    "assessment": (
        "{title}\n{date}, out of {max_score}",
        "{title}\n{date}، من {max_score}",
        "{title}\n{date}, maks. {max_score}",
    ),
    "members": ("Active students", "الطلاب النشطون", "Siswa aktif"),
    "average": ("Activities per student", "الأنشطة لكل طالب", "Aktivitas per siswa"),
    "day": ("Day", "اليوم", "Hari"),
    "date": ("Date", "التاريخ", "Tanggal"),
    "participants": ("Students who logged", "الطلاب المشاركون", "Siswa yang mencatat"),
}


def get_labels(language: Language) -> dict[str, str]:
    return {key: texts[LANGUAGES.index(language)] for key, texts in LABELS.items()}
