from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from firstfix.companies.models import Company
from firstfix.database import Base, declare_reference


class UserRole(StrEnum):
    TECHNICIAN = "technician"
    SELF_INSTALLER = "self_installer"


class Account(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    password_hash: Mapped[str]
    is_active: Mapped[bool] = mapped_column(default=True, server_default="true")


class User(Account):
    __tablename__ = "users"

    role: Mapped[UserRole]
    company_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id"))
    feature_self_install: Mapped[bool] = mapped_column(default=False)

    company: Mapped[Company | None] = declare_reference()

    @property
    def is_self_installer(self) -> bool:
        return self.role == UserRole.SELF_INSTALLER

    def can_work_for(self, *company_ids: object) -> bool:
        return not self.is_self_installer or self.company_id in filter(None, company_ids)


class AdminUser(Account):
    """A back-office account. It has its own table, so it can never sign in to the app's API."""

    __tablename__ = "admin_users"


class AuthSession(Base):
    """One sign-in on one phone. Deleting it revokes all of its tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]


class AdminSession(Base):
    """One sign-in to the back office."""

    __tablename__ = "admin_sessions"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    admin_user_id: Mapped[UUID] = mapped_column(ForeignKey("admin_users.id"), index=True)
    expires_at: Mapped[datetime]


class TokenPair(Base):
    __tablename__ = "token_pairs"

    access_token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    access_expires_at: Mapped[datetime]
    refresh_token_hash: Mapped[bytes] = mapped_column(unique=True)
    predecessor_refresh_token_hash: Mapped[bytes | None]
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )


class LoginThrottle(Base):
    """Password attempts in the current window. A row holds across API processes."""

    __tablename__ = "login_throttles"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
