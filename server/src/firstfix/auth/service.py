from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.auth.errors import DuplicateEmailError, InvalidCredentialsError, WrongPasswordError
from firstfix.auth.models import Account, AdminUser, User
from firstfix.auth.passwords import hash_password, verify_password
from firstfix.auth.schemas import AccountPayload, LoginRequest, PasswordChangeRequest, UserPayload
from firstfix.auth.throttle import clear_password_attempts, count_password_attempt
from firstfix.companies.models import Company
from firstfix.errors import ForbiddenError
from firstfix.references import check_reference


async def create_user(session: AsyncSession, payload: UserPayload) -> User:
    await check_reference(session, Company, payload.company_id)
    user = User(**payload.model_dump(exclude={"password"}))
    await _add_account(session, user, payload.password)
    return user


async def create_admin_user(session: AsyncSession, payload: AccountPayload) -> AdminUser:
    admin_user = AdminUser(email=payload.email, display_name=payload.display_name)
    await _add_account(session, admin_user, payload.password)
    return admin_user


async def authenticate_user(
    session: AsyncSession, credentials: LoginRequest, client_address: str
) -> User:
    await count_password_attempt(session, credentials.email, client_address)
    user = await session.scalar(select(User).where(User.email == credentials.email))
    # Releases the connection, so that queued password checks cannot exhaust the pool.
    await session.commit()
    if user is None:
        # Takes as long as a verification, so that timing does not disclose which accounts exist.
        await hash_password(credentials.password)
    if user is None or not await verify_password(credentials.password, user.password_hash):
        raise InvalidCredentialsError("email or password is incorrect")
    await clear_password_attempts(session, user.email, client_address)
    return user


async def change_password(
    session: AsyncSession, user: User, request: PasswordChangeRequest, client_address: str
) -> None:
    await count_password_attempt(session, user.email, client_address)
    if not await verify_password(request.current_password, user.password_hash):
        raise WrongPasswordError("currentPassword is incorrect")
    user.password_hash = await hash_password(request.new_password)
    await clear_password_attempts(session, user.email, client_address)


def require_technician(user: User, action: str) -> None:
    if user.is_self_installer:
        raise ForbiddenError(f"role {user.role} cannot {action}")


async def _add_account(session: AsyncSession, account: Account, password: str) -> None:
    if await session.scalar(select(exists().where(type(account).email == account.email))):
        raise DuplicateEmailError(f"an account with email {account.email} already exists")
    account.password_hash = await hash_password(password)
    session.add(account)
    await session.flush()
