"""Parsing of the JSON documents that the stores send."""

from typing import Self

from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from legato.models.billing import RefusalReason
from legato.services.billing.verifier import ReceiptRefusedError


class StorePayload(BaseModel):
    """Unknown fields are ignored, because the stores add fields without notice."""

    model_config = ConfigDict(alias_generator=to_camel)

    @classmethod
    def parse_document(cls, document: bytes | str) -> Self:
        try:
            return cls.model_validate_json(document)
        except ValidationError:
            # The validation error quotes the document, which must stay out of the logs.
            message = f"document is not a valid {cls.__name__}"
            raise ReceiptRefusedError(RefusalReason.INVALID, message) from None
