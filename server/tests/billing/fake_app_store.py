"""Signs transactions and notifications as the App Store does, with a generated chain."""

import json
from base64 import b64encode
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

from legato.services.billing.apple import AppleVerifier
from legato.services.billing.apple_jws import DEVELOPER_RELATIONS_CA_OID, RECEIPT_SIGNING_OID
from legato.services.billing.verifier import MONTHLY_PRODUCT_ID

BUNDLE_ID = "app.legato"
APP_APPLE_ID = 1234
CERTIFICATE_VALIDITY = timedelta(days=365)
DER_NULL = b"\x05\x00"


def get_epoch_ms(*, days_from_now: float) -> int:
    return int((datetime.now(UTC) + timedelta(days=days_from_now)).timestamp() * 1000)


@dataclass(frozen=True)
class Signer:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


def create_signer(name: str, issuer: Signer | None, oid: x509.ObjectIdentifier | None) -> Signer:
    key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, name)])
    builder = x509.CertificateBuilder(
        issuer_name=issuer.certificate.subject if issuer else subject,
        subject_name=subject,
        public_key=key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=datetime.now(UTC) - CERTIFICATE_VALIDITY,
        not_valid_after=datetime.now(UTC) + CERTIFICATE_VALIDITY,
    )
    if oid:
        builder = builder.add_extension(x509.UnrecognizedExtension(oid, DER_NULL), critical=False)
    return Signer(key, builder.sign(issuer.key if issuer else key, SHA256()))


class FakeAppStore:
    def __init__(
        self,
        *,
        intermediate_oid: x509.ObjectIdentifier | None = DEVELOPER_RELATIONS_CA_OID,
        leaf_oid: x509.ObjectIdentifier | None = RECEIPT_SIGNING_OID,
    ) -> None:
        root = create_signer("Root", None, None)
        intermediate = create_signer("Intermediate", root, intermediate_oid)
        leaf = create_signer("Leaf", intermediate, leaf_oid)
        self.signing_key = jwt.Key.load(leaf.key, "ES256")
        self.chain = [leaf.certificate, intermediate.certificate, root.certificate]
        self._root_sha256 = root.certificate.fingerprint(SHA256()).hex()

    def create_verifier(self, *, accepts_test_purchases: bool = False) -> AppleVerifier:
        return AppleVerifier(
            bundle_id=BUNDLE_ID,
            app_apple_id=APP_APPLE_ID,
            root_sha256=self._root_sha256,
            accepts_test_purchases=accepts_test_purchases,
        )

    def sign_payload(self, **claims: object) -> str:
        x5c = [b64encode(item.public_bytes(Encoding.DER)).decode() for item in self.chain]
        payload = {"signedDate": get_epoch_ms(days_from_now=0), **claims}
        return jwt.encode(payload, self.signing_key, algorithm="ES256", headers={"x5c": x5c})

    def sign_transaction(self, **overrides: object) -> str:
        claims = {
            "originalTransactionId": "2000000001",
            "bundleId": BUNDLE_ID,
            "environment": "Production",
            "productId": MONTHLY_PRODUCT_ID,
            "purchaseDate": int(datetime(2025, 1, 1, tzinfo=UTC).timestamp() * 1000),
            "expiresDate": get_epoch_ms(days_from_now=30),
        }
        return self.sign_payload(**(claims | overrides))

    def create_notification(
        self, transaction: str | None, notification_type: str = "DID_RENEW", **overrides: object
    ) -> bytes:
        data = {
            "bundleId": BUNDLE_ID,
            "appAppleId": APP_APPLE_ID,
            "environment": "Production",
            "signedTransactionInfo": transaction,
        }
        signed_payload = self.sign_payload(
            notificationUUID=str(uuid4()), notificationType=notification_type, data=data | overrides
        )
        return json.dumps({"signedPayload": signed_payload}).encode()
