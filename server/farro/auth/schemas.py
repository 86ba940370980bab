"""Request and response bodies of the account routes."""

from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from farro.schemas import ApiModel

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
RESET_CODE_LENGTH = 6

Email = Annotated[EmailStr, AfterValidator(str.lower)]
NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]
# Has no minimum length, so that a short password is reported as incorrect.
ExistingPassword = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH)]


class SignUpRequest(ApiModel):
    email: Email
    password: NewPassword


class SignInRequest(ApiModel):
    email: Email
    password: ExistingPassword


class PasswordChangeRequest(ApiModel):
    current_password: ExistingPassword
    new_password: NewPassword


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordResetConfirmation(ApiModel):
    email: Email
    code: str = Field(pattern=f"^[0-9]{{{RESET_CODE_LENGTH}}}$")
    new_password: NewPassword


class User(ApiModel):
    id: UUID
    auth_subject: str = Field(description="The account's email address, in lowercase.")


class AuthResponse(ApiModel):
    token: str
    user: User
