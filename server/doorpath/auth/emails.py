"""Email addresses, which are stored and compared in lower case."""

from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

MAX_EMAIL_LENGTH = 254
INVALID_EMAIL_MESSAGE = "Enter a valid email address"


def normalize_email(text: str) -> str:
    """Return the address in lower case and ASCII, or raise `ValueError`."""
    try:
        # `test_environment` admits the reserved domain `.test`, for staging installations.
        address = validate_email(
            text.strip(), check_deliverability=False, allow_smtputf8=False, test_environment=True
        )
    except EmailNotValidError:
        raise ValueError(INVALID_EMAIL_MESSAGE) from None
    # Mail libraries decode an RFC 2047 encoded word, and would deliver to another address.
    if "=?" in address.local_part:
        raise ValueError(INVALID_EMAIL_MESSAGE)
    return f"{address.local_part}@{address.ascii_domain}".lower()


Email = Annotated[
    str,
    Field(max_length=MAX_EMAIL_LENGTH, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
