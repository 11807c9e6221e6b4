"""Verification of the JSON Web Signatures (JWS) that the App Store issues."""

from base64 import b64decode
from datetime import datetime
from typing import TypeVar

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from pydantic import AwareDatetime, Field

from legato.models.billing import RefusalReason
from legato.services.billing.store_payload import StorePayload
from legato.services.billing.verifier import ReceiptRefusedError

APPLE_ROOT_CA_G3_SHA256 = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
DEVELOPER_RELATIONS_CA_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

_VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    InvalidSignature,
    UnsupportedAlgorithm,
    x509.ExtensionNotFound,
    x509.DuplicateExtension,
    x509.InvalidVersion,
    TypeError,
    ValueError,
)


class SignedPayload(StorePayload):
    signed_date: AwareDatetime


class _Header(StorePayload):
    certificates: tuple[str, str, str] = Field(alias="x5c")


PayloadT = TypeVar("PayloadT", bound=SignedPayload)


def verify_jws(jws: str, payload_type: type[PayloadT], root_sha256: str) -> PayloadT:
    """Return the payload of `jws` if its chain ends at the root with fingerprint `root_sha256`."""
    try:
        header = _Header.model_validate(jwt.get_unverified_header(jws))
        leaf, intermediate, root = (
            x509.load_der_x509_certificate(b64decode(encoded, validate=True))
            for encoded in header.certificates
        )
        _verify_chain(leaf, intermediate, root, root_sha256)
        key_pem = leaf.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        document = jwt.PyJWS().decode(jws, jwt.Key.load(key_pem, "ES256"), algorithms=["ES256"])
    except _VERIFICATION_ERRORS as error:
        message = f"JWS verification failed with {type(error).__name__}"
        raise ReceiptRefusedError(RefusalReason.INVALID, message) from None

    payload = payload_type.parse_document(document)
    for certificate in (leaf, intermediate, root):
        _require_validity(certificate, payload.signed_date)
    return payload


def _verify_chain(
    leaf: x509.Certificate,
    intermediate: x509.Certificate,
    root: x509.Certificate,
    root_sha256: str,
) -> None:
    if root.fingerprint(SHA256()).hex() != root_sha256:
        raise ReceiptRefusedError(RefusalReason.INVALID, "root certificate is not the pinned root")
    intermediate.verify_directly_issued_by(root)
    leaf.verify_directly_issued_by(intermediate)
    # Apple's root also certifies developers; only these extensions identify the App Store.
    intermediate.extensions.get_extension_for_oid(DEVELOPER_RELATIONS_CA_OID)
    leaf.extensions.get_extension_for_oid(RECEIPT_SIGNING_OID)


def _require_validity(certificate: x509.Certificate, signed_at: datetime) -> None:
    if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
        message = f"certificate is not valid at signedDate {signed_at.isoformat()}"
        raise ReceiptRefusedError(RefusalReason.INVALID, message)
