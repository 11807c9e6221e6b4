"""The operator's list of terms that nicknames, drive titles and comments may not contain."""

import re
import unicodedata

from sqlalchemy import exists, func, select

from legato.core.errors import ErrorCode, FieldError
from legato.core.extensions import db
from legato.models.moderation import BlockedTerm

WILDCARD = "*"
TOKEN = re.compile(r"[^\W\d_]+|\d+")
CAMEL_CASE_BOUNDARY = re.compile(r"(?<=[a-z])(?=[A-Z])")
# Accents and zero-width characters, which change a word's code points but not how it reads.
IGNORED_CATEGORIES = frozenset({"Mn", "Cf"})


def normalize_text(text: str) -> str:
    """Return the case-folded words and numbers of `text`, separated by single spaces."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    letters = "".join(c for c in decomposed if unicodedata.category(c) not in IGNORED_CATEGORIES)
    return " ".join(TOKEN.findall(letters))


def build_pattern(term: str) -> str:
    """A term matches whole words; a wildcard at either end lets the word continue there."""
    prefix = "" if term.startswith(WILDCARD) else " "
    suffix = "" if term.endswith(WILDCARD) else " "
    return f"{prefix}{normalize_text(term)}{suffix}"


def contains_blocked_term(text: str) -> bool:
    readings = (text, CAMEL_CASE_BOUNDARY.sub(" ", text))
    searched_text = "\n".join(f" {normalize_text(reading)} " for reading in readings)
    has_match = exists().where(func.strpos(searched_text, BlockedTerm.pattern) > 0)
    return db.session.execute(select(has_match)).scalar_one()


def reject_blocked_terms(text: str | None, *, field: str) -> None:
    """`field` is the camelCase name of the request field that holds `text`."""
    if text and contains_blocked_term(text):
        raise FieldError(ErrorCode.BLOCKED_TERM, field, f"{field} contains a blocked term.")
