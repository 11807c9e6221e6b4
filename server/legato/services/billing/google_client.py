"""HTTP calls to the Google Play Developer API."""

import time
from dataclasses import dataclass
from http import HTTPStatus
from urllib.parse import quote

import jwt
import requests
from pydantic import BaseModel, ConfigDict, SecretStr, ValidationError

from legato.models.billing import RefusalReason
from legato.services.billing.verifier import ReceiptRefusedError, StoreUnavailableError

REQUEST_TIMEOUT_S = 10
ASSERTION_LIFETIME_S = 3600
ACCESS_TOKEN_RENEWAL_MARGIN_S = 60
PUBLISHER_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
JWT_BEARER_GRANT = "urn:ietf:params:oauth:grant-type:jwt-bearer"

# Any other error status describes our credentials, our quota or Google, not the purchase.
_REFUSAL_REASONS: dict[int, RefusalReason] = {
    HTTPStatus.BAD_REQUEST: RefusalReason.INVALID,
    HTTPStatus.NOT_FOUND: RefusalReason.INVALID,
    HTTPStatus.GONE: RefusalReason.EXPIRED,
}


@dataclass(frozen=True, kw_only=True)
class GoogleEndpoints:
    publisher_url: str
    token_url: str
    signing_keys_url: str


GOOGLE_ENDPOINTS = GoogleEndpoints(
    publisher_url="https://androidpublisher.googleapis.com/androidpublisher/v3",
    token_url="https://oauth2.googleapis.com/token",
    signing_keys_url="https://www.googleapis.com/oauth2/v3/certs",
)


class ServiceAccount(BaseModel):
    """The fields used from a service account's JSON key file."""

    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: SecretStr


class _TokenResponse(BaseModel):
    access_token: str
    expires_in: int


class GooglePlayClient:
    def __init__(
        self, package_name: str, service_account: ServiceAccount, endpoints: GoogleEndpoints
    ) -> None:
        self.package_name = package_name
        self._client_email = service_account.client_email
        self._signing_key = jwt.Key.load(service_account.private_key.get_secret_value(), "RS256")
        self._token_url = endpoints.token_url
        self._purchases_url = f"{endpoints.publisher_url}/applications/{package_name}/purchases"
        self._access_token = ""
        self._access_token_expiry_s = 0.0

    def fetch_subscription(self, purchase_token: str) -> bytes:
        return self._call_api("GET", f"subscriptionsv2/tokens/{_quote_token(purchase_token)}")

    def acknowledge_subscription(self, purchase_token: str, product_id: str) -> None:
        path = f"subscriptions/{product_id}/tokens/{_quote_token(purchase_token)}:acknowledge"
        self._call_api("POST", path)

    def _call_api(self, method: str, path: str) -> bytes:
        headers = {"Authorization": f"Bearer {self._get_access_token()}"}
        response = _send_request(method, f"{self._purchases_url}/{path}", headers=headers)
        if response.ok:
            return response.content
        message = f"Google Play responded with status {response.status_code}"
        if reason := _REFUSAL_REASONS.get(response.status_code):
            raise ReceiptRefusedError(reason, message)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            self._access_token_expiry_s = 0.0
        raise StoreUnavailableError(message)

    def _get_access_token(self) -> str:
        if time.time() >= self._access_token_expiry_s:
            token = self._fetch_access_token()
            self._access_token = token.access_token
            lifetime_s = token.expires_in - ACCESS_TOKEN_RENEWAL_MARGIN_S
            self._access_token_expiry_s = time.time() + lifetime_s
        return self._access_token

    def _fetch_access_token(self) -> _TokenResponse:
        issued_at_s = int(time.time())
        claims = {
            "iss": self._client_email,
            "scope": PUBLISHER_SCOPE,
            "aud": self._token_url,
            "iat": issued_at_s,
            "exp": issued_at_s + ASSERTION_LIFETIME_S,
        }
        assertion = jwt.encode(claims, self._signing_key, algorithm="RS256")
        form = {"grant_type": JWT_BEARER_GRANT, "assertion": assertion}
        response = _send_request("POST", self._token_url, form=form)
        try:
            return _TokenResponse.model_validate_json(response.content)
        except ValidationError:
            message = f"Google issued no access token (status {response.status_code})"
            raise StoreUnavailableError(message) from None


def _quote_token(purchase_token: str) -> str:
    # Quoting leaves these two unchanged, and a URL parser resolves them as path segments.
    if purchase_token in {".", ".."}:
        raise ReceiptRefusedError(RefusalReason.INVALID, "purchase token is a dot segment")
    return quote(purchase_token, safe="")


def _send_request(
    method: str,
    url: str,
    *,
    headers: dict[str, str] | None = None,
    form: dict[str, str] | None = None,
) -> requests.Response:
    try:
        return requests.request(method, url, headers=headers, data=form, timeout=REQUEST_TIMEOUT_S)
    except requests.RequestException as error:
        # The original message contains the URL, and so the purchase token.
        message = f"request to Google failed with {type(error).__name__}"
        raise StoreUnavailableError(message) from None
