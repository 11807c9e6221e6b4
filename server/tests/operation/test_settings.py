import pytest
from pydantic import ValidationError

from dev.settings import DevSettings
from legato.core.settings import Settings


@pytest.mark.parametrize("secret_key", ["", "too-short"])
def test_production_requires_a_long_secret_key(
    monkeypatch: pytest.MonkeyPatch, secret_key: str
) -> None:
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings()


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_any_postgresql_scheme_selects_psycopg(scheme: str) -> None:
    settings = DevSettings(database_url=f"{scheme}://ada:p%40ss@127.0.0.1/legato")

    assert settings.database_url == "postgresql+psycopg://ada:p%40ss@127.0.0.1/legato"


@pytest.mark.parametrize("database_url", ["sqlite:///legato.db", "legato"])
def test_other_database_url_is_refused(database_url: str) -> None:
    with pytest.raises(ValidationError, match="postgresql://"):
        DevSettings(database_url=database_url)


@pytest.mark.parametrize("rate_limit", ["60/hr", "many"])
def test_malformed_rate_limit_is_refused(rate_limit: str) -> None:
    with pytest.raises(ValidationError, match="rate_limit_sign_in"):
        DevSettings(rate_limit_sign_in=rate_limit)
