"""Environment variables of a server that is not in production."""


def build_environment(database_url: str, smtp_port: int = 1025) -> dict[str, str]:
    return {
        "DATABASE_URL": database_url,
        "JWT_SECRET_KEY": "development-only-key-that-protects-nothing",
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(smtp_port),
        "MAIL_DEFAULT_SENDER": "Qandil <no-reply@example.org>",
    }
