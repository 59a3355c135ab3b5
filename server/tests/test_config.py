import pytest

from dev.environment import build_environment
from qandil.config import ConfigurationError, load_config

ENVIRONMENT = build_environment("postgresql://127.0.0.1/qandil")


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "JWT_SECRET_KEY", "MAIL_SERVER", "MAIL_DEFAULT_SENDER"]
)
def test_missing_variable_is_named(name):
    with pytest.raises(ConfigurationError, match=name):
        load_config(ENVIRONMENT | {name: ""})


def test_short_key_is_refused_without_being_printed():
    with pytest.raises(ConfigurationError, match="JWT_SECRET_KEY") as error:
        load_config(ENVIRONMENT | {"JWT_SECRET_KEY": "short-value"})

    assert "short-value" not in str(error.value)


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_selects_psycopg(scheme):
    config = load_config(ENVIRONMENT | {"DATABASE_URL": f"{scheme}://127.0.0.1/qandil"})

    assert config["SQLALCHEMY_DATABASE_URI"].drivername == "postgresql+psycopg"
