"""Authentication of Pub/Sub push requests, which carry Google Play's notifications."""

import jwt

from legato.models.billing import RefusalReason
from legato.services.billing.google_client import REQUEST_TIMEOUT_S, GoogleEndpoints
from legato.services.billing.verifier import ReceiptRefusedError, StoreUnavailableError

GOOGLE_ISSUER = "https://accounts.google.com"
CLOCK_SKEW_S = 60


class PushAuthenticator:
    def __init__(self, *, audience: str, sender_email: str, endpoints: GoogleEndpoints) -> None:
        self._audience = audience
        self._sender_email = sender_email
        self._key_client = jwt.PyJWKClient(endpoints.signing_keys_url, timeout=REQUEST_TIMEOUT_S)

    def verify_token(self, bearer_token: str) -> None:
        try:
            claims = jwt.decode(
                bearer_token,
                self._key_client.get_signing_key_from_jwt(bearer_token),
                algorithms=["RS256"],
                audience=self._audience,
                issuer=GOOGLE_ISSUER,
                leeway=CLOCK_SKEW_S,
                options={"require": ["exp"]},
            )
        except jwt.PyJWKClientConnectionError:
            raise StoreUnavailableError("Google's signing keys could not be fetched") from None
        except jwt.PyJWTError as error:
            message = f"push token verification failed with {type(error).__name__}"
            raise ReceiptRefusedError(RefusalReason.INVALID, message) from None
        if claims.get("email") != self._sender_email or claims.get("email_verified") is not True:
            message = f"push token was not issued to {self._sender_email}"
            raise ReceiptRefusedError(RefusalReason.INVALID, message)
