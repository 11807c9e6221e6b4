from typing import Any

from flask.testing import FlaskClient
from werkzeug.test import TestResponse


class IsolatedClient(FlaskClient):
    """Gives each request its own application context and database session, as a server does."""

    def open(self, *args: Any, **kwargs: Any) -> TestResponse:
        kwargs.setdefault("buffered", True)
        with self.application.app_context():
            return super().open(*args, **kwargs)


def read_json(response: TestResponse, expected_status: int = 200) -> Any:
    assert response.status_code == expected_status, response.text
    return response.json


def read_error(response: TestResponse) -> tuple[int, str]:
    """Return the status and the error code."""
    assert response.json is not None, response.status
    return response.status_code, response.json.get("code")
