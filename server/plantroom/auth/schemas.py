from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from plantroom.auth.passwords import MAX_PASSWORD_BYTES
from plantroom.schemas import Schema, constrain_text

# The address syntax of the HTML standard. It admits intranet domains such as corp.local.
EMAIL_PATTERN = r"^[A-Za-z0-9.!#$%&'*+/=?^_`{|}~-]+@[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)*$"


def validate_password_size(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"password must be at most {MAX_PASSWORD_BYTES} bytes in UTF-8")
    return password


Email = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_lower=True, max_length=254, pattern=EMAIL_PATTERN),
]
NewPassword = Annotated[
    str, StringConstraints(min_length=8), AfterValidator(validate_password_size)
]


class PasswordSignIn(Schema):
    email: Email
    password: Annotated[str, StringConstraints(max_length=1000)]


class CodeRequest(Schema):
    email: Email


class CodeSignIn(Schema):
    email: Email
    code: Annotated[str, constrain_text(max_length=20)]


class PasswordUpdate(Schema):
    password: NewPassword


class TokenRead(Schema):
    access_token: str
