from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from firstfix.auth.models import UserRole
from firstfix.schemas import MAX_SHORT_TEXT_LENGTH, RequiredText, Schema, ShortText

MIN_PASSWORD_LENGTH = 10

Email = Annotated[RequiredText, AfterValidator(str.lower)]
NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_SHORT_TEXT_LENGTH)
]
Password = Annotated[str, StringConstraints(max_length=MAX_SHORT_TEXT_LENGTH)]


class UserSchema(Schema):
    id: UUID
    email: str
    display_name: str
    role: UserRole
    company_id: UUID | None
    feature_self_install: bool


class AccountIdentity(Schema):
    email: Annotated[Email, Field(pattern=r"^[^@\s]+@[^@\s]+$")]
    display_name: RequiredText


class AccountPayload(AccountIdentity):
    password: NewPassword


class UserPayload(AccountPayload):
    role: UserRole
    company_id: UUID | None = None
    feature_self_install: bool = False


class AccountUpdatePayload(AccountIdentity):
    new_password: NewPassword | None
    is_active: bool


class UserUpdatePayload(AccountUpdatePayload):
    """Has no role, because a phone keeps the records that the previous role could read."""

    company_id: UUID | None
    feature_self_install: bool


class TokensSchema(Schema):
    access_token: str
    refresh_token: str
    user: UserSchema


class LoginRequest(Schema):
    email: Email
    password: Password


class RefreshTokenRequest(Schema):
    refresh_token: ShortText


class PasswordChangeRequest(Schema):
    current_password: Password
    new_password: NewPassword
