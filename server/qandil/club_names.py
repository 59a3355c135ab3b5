"""Club names in the app's languages, for reading rosters and writing workbooks."""

from qandil.api.fields import Language

# By club id. A test keeps these equal to the app's translations.
CLUB_NAMES: dict[Language, dict[int, str]] = {
    "en": {
        1: "Creative Arts",
        2: "Digital Media & Technology",
        3: "Oratory & Performing Arts",
        4: "Traditional Kitabs & Islamic Studies",
        5: "Quran Memorisation & Recitation",
        6: "Languages & Translation",
        7: "Writing & Journalism",
        8: "Sports & Martial Arts",
        9: "Scouting & Community Service",
    },
    "ar": {
        1: "الفنون الإبداعية",
        2: "الإعلام الرقمي والتقنية",
        3: "الخطابة وفنون الأداء",
        4: "كتب التراث والدراسات الإسلامية",
        5: "حفظ القرآن وتلاوته",
        6: "اللغات والترجمة",
        7: "الكتابة والصحافة",
        8: "الرياضة والفنون القتالية",
        9: "الكشافة وخدمة المجتمع",
    },
    "id": {
        1: "Seni Kreatif",
        2: "Media Digital & Teknologi",
        3: "Pidato & Seni Pertunjukan",
        4: "Kitab Kuning & Studi Islam",
        5: "Tahfiz & Tilawah Al-Qur'an",
        6: "Bahasa & Terjemahan",
        7: "Menulis & Jurnalistik",
        8: "Olahraga & Bela Diri",
        9: "Pramuka & Bakti Sosial",
    },
}
