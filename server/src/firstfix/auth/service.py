from typing import TypeVar

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.errors import DuplicateEmailError, InvalidCredentialsError, WrongPasswordError
from firstfix.auth.models import Account, AdminSession, AdminUser, AuthSession, User
from firstfix.auth.passwords import hash_password, verify_password
from firstfix.auth.schemas import (
    AccountPayload,
    AccountUpdatePayload,
    LoginRequest,
    PasswordChangeRequest,
    UserPayload,
    UserUpdatePayload,
)
from firstfix.auth.throttle import (
    clear_account_attempts,
    clear_password_attempts,
    count_password_attempt,
)
from firstfix.companies.models import Company
from firstfix.database import set_columns
from firstfix.errors import ForbiddenError
from firstfix.references import check_reference

AccountT = TypeVar("AccountT", bound=Account)


async def create_user(session: AsyncSession, payload: UserPayload) -> User:
    await check_reference(session, Company, payload.company_id)
    user = User(**payload.model_dump(exclude={"password"}))
    await _add_account(session, user, payload.password)
    return user


async def create_admin_user(session: AsyncSession, payload: AccountPayload) -> AdminUser:
    admin_user = AdminUser(email=payload.email, display_name=payload.display_name)
    await _add_account(session, admin_user, payload.password)
    return admin_user


async def update_user(session: AsyncSession, user: User, payload: UserUpdatePayload) -> None:
    """A deactivation or a new password signs out every phone."""
    await check_reference(session, Company, payload.company_id)
    await _update_account(session, user, payload)
    if payload.new_password or not payload.is_active:
        await session.execute(delete(AuthSession).filter_by(user_id=user.id))


async def update_admin_user(
    session: AsyncSession, admin_user: AdminUser, payload: AccountUpdatePayload
) -> None:
    """A deactivation or a new password signs out every browser."""
    await _update_account(session, admin_user, payload)
    if payload.new_password or not payload.is_active:
        await session.execute(delete(AdminSession).filter_by(admin_user_id=admin_user.id))


async def authenticate_account(
    session: AsyncSession, model: type[AccountT], credentials: LoginRequest, client_address: str
) -> AccountT:
    account_key = _get_account_key(model, credentials.email)
    await count_password_attempt(session, account_key, client_address)
    account = await session.scalar(select(model).filter_by(email=credentials.email, is_active=True))
    # Releases the connection, so that queued password checks cannot exhaust the pool.
    await session.commit()
    if account is None:
        # Takes as long as a verification, so that timing does not disclose which accounts exist.
        await hash_password(credentials.password)
    if account is None or not await verify_password(credentials.password, account.password_hash):
        raise InvalidCredentialsError("email or password is incorrect")
    await clear_password_attempts(session, account_key, client_address)
    return account


async def change_password(
    session: AsyncSession, user: User, request: PasswordChangeRequest, client_address: str
) -> None:
    account_key = _get_account_key(User, user.email)
    await count_password_attempt(session, account_key, client_address)
    if not await verify_password(request.current_password, user.password_hash):
        raise WrongPasswordError("currentPassword is incorrect")
    user.password_hash = await hash_password(request.new_password)
    await clear_password_attempts(session, account_key, client_address)


def require_technician(user: User, action: str) -> None:
    if user.is_self_installer:
        raise ForbiddenError(f"role {user.role} cannot {action}")


async def _add_account(session: AsyncSession, account: Account, password: str) -> None:
    await _check_email_is_free(session, type(account), account.email)
    account.password_hash = await hash_password(password)
    session.add(account)
    await session.flush()


async def _update_account(
    session: AsyncSession, account: Account, payload: AccountUpdatePayload
) -> None:
    if payload.email != account.email:
        await _check_email_is_free(session, type(account), payload.email)
    set_columns(account, payload.model_dump(exclude={"new_password"}))
    if payload.new_password:
        account.password_hash = await hash_password(payload.new_password)
        await clear_account_attempts(session, _get_account_key(type(account), account.email))


async def _check_email_is_free(session: AsyncSession, model: type[Account], email: str) -> None:
    if await session.scalar(select(exists().where(model.email == email))):
        raise DuplicateEmailError(f"an account with email {email} already exists")


def _get_account_key(model: type[Account], email: str) -> str:
    """An app sign-in must not clear the attempts on an admin account with the same email."""
    return f"{model.__tablename__} {email}"
