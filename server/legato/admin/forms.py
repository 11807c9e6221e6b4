"""The pages' forms. The blueprint checks the CSRF token of every POST before a form is read."""

from wtforms import Field, Form, PasswordField, SearchField, StringField, TextAreaField
from wtforms.validators import DataRequired, InputRequired, Length, StopValidation, ValidationError

from legato.schemas.fields import UNSTORABLE_CHARACTER
from legato.services.moderation.blocked_terms import normalize_text

MAX_REASON_LENGTH = 300
MAX_TERM_LENGTH = 60


def require_storable_text(_: Form, field: Field) -> None:
    if UNSTORABLE_CHARACTER.search(field.data or ""):
        raise StopValidation("This text contains a character that can't be stored.")


def strip_text(value: str | None) -> str:
    return (value or "").strip()


class SignInForm(Form):
    username = StringField(
        "Username", [DataRequired(), require_storable_text], filters=[strip_text]
    )
    password = PasswordField("Password", [InputRequired()])


class AccountSearchForm(Form):
    query = SearchField("Nickname or email address", [DataRequired(), require_storable_text])


class SuspensionForm(Form):
    reason = TextAreaField(
        "Reason",
        [DataRequired("Enter a reason."), Length(max=MAX_REASON_LENGTH), require_storable_text],
        filters=[strip_text],
        description="The user reads this in the app.",
    )


class BlockedTermsForm(Form):
    terms = TextAreaField(
        "Terms, one per line",
        [DataRequired("Enter at least one term."), require_storable_text],
        description=(
            "A term matches whole words, ignoring case, accents and punctuation. "
            "Put * at its start or end to match inside a word."
        ),
    )

    def get_terms(self) -> list[str]:
        return [line.strip() for line in (self.terms.data or "").splitlines() if line.strip()]

    def validate_terms(self, _: Field) -> None:
        for term in self.get_terms():
            if len(term) > MAX_TERM_LENGTH:
                raise ValidationError(f"A term can have at most {MAX_TERM_LENGTH} characters.")
            if not normalize_text(term):
                raise ValidationError(f"“{term}” needs at least one letter or digit.")
