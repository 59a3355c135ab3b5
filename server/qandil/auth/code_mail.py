"""The plain-text mail that carries sign-in codes."""

from collections.abc import Mapping
from typing import NamedTuple

from flask_mail import Message

from qandil.api.fields import Language
from qandil.models import Profile


class MailTexts(NamedTuple):
    subject: str
    greeting: str
    single_code_intro: str
    multiple_codes_intro: str
    footer: str


TEXTS_BY_LANGUAGE: dict[Language, MailTexts] = {
    "en": MailTexts(
        subject="Your Qandil sign-in code",
        greeting="Assalamu alaikum,",
        single_code_intro="Enter this code in Qandil to sign in:",
        multiple_codes_intro="Each child has their own code. Enter it in Qandil to sign in:",
        footer="A code works once and lasts 10 minutes. If you did not ask for it, ignore it.",
    ),
    "ar": MailTexts(
        subject="رمز الدخول إلى قنديل",
        greeting="السلام عليكم،",
        single_code_intro="أدخل هذا الرمز في قنديل لتسجيل الدخول:",
        multiple_codes_intro="لكل طالب رمز خاص به. أدخله في قنديل لتسجيل الدخول:",
        footer="الرمز صالح لمرة واحدة ولمدة 10 دقائق. إن لم تطلبه فتجاهل هذه الرسالة.",
    ),
    "id": MailTexts(
        subject="Kode masuk Qandil Anda",
        greeting="Assalamualaikum,",
        single_code_intro="Masukkan kode ini di Qandil untuk masuk:",
        multiple_codes_intro="Setiap anak punya kode sendiri. Masukkan di Qandil untuk masuk:",
        footer="Kode berlaku sekali selama 10 menit. Jika tidak memintanya, abaikan email ini.",
    ),
}


def build_code_message(email: str, codes: Mapping[Profile, str], language: Language) -> Message:
    texts = TEXTS_BY_LANGUAGE[language]
    intro = texts.single_code_intro if len(codes) == 1 else texts.multiple_codes_intro
    code_lines = "\n".join(f"{profile.display_name}: {code}" for profile, code in codes.items())
    body = f"{texts.greeting}\n\n{intro}\n\n{code_lines}\n\n{texts.footer}\n"
    return Message(texts.subject, recipients=[email], body=body)
