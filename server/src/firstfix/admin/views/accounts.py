from typing import Any

from fastapi import Request
from sqladmin.exceptions import ModelValidationError
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload
from wtforms import BooleanField, Field, PasswordField, SelectField

from firstfix.admin.context import get_admin_context
from firstfix.admin.labels import ROLE_LABELS
from firstfix.admin.pagination import SortOrder
from firstfix.admin.views import fields
from firstfix.admin.views.base import FormValues, FormView
from firstfix.auth import service
from firstfix.auth.models import AdminUser, User, UserRole
from firstfix.auth.schemas import (
    MIN_PASSWORD_LENGTH,
    AccountPayload,
    AccountUpdatePayload,
    UserPayload,
    UserUpdatePayload,
)


class UserView(FormView[User], model=User):
    name = "App user"
    list_template = "lists/users.html"
    sort_order = SortOrder([User.display_name, User.id])
    column_searchable_list = ("display_name", "email")
    form_create_rules = (
        "display_name",
        "email",
        "password",
        "role",
        "company_id",
        "feature_self_install",
    )
    form_edit_rules = (
        "display_name",
        "email",
        "new_password",
        "is_active",
        "company_id",
        "feature_self_install",
    )

    def list_query(self, _request: Request) -> Select[Any]:
        return select(User).options(selectinload(User.company))

    async def build_fields(self, session: AsyncSession) -> dict[str, Field]:
        companies = await fields.load_choices(session, fields.select_company_names())
        return _build_account_fields() | {
            "role": SelectField(
                "Role",
                [fields.REQUIRED],
                choices=list(ROLE_LABELS.items()),
                description="It cannot be changed later.",
            ),
            "company_id": fields.build_reference_field(
                "Company",
                companies,
                description="A self-installer can fit only this company's trackers.",
            ),
            "feature_self_install": BooleanField(
                "Self-install is switched on",
                description="Without it, a self-installer can sign in but sees no orders.",
            ),
        }

    async def create_record(
        self, _request: Request, session: AsyncSession, values: FormValues
    ) -> User:
        _check_company(values["role"], values)
        return await service.create_user(session, UserPayload(**values))

    async def update_record(
        self, _request: Request, session: AsyncSession, record: User, values: FormValues
    ) -> None:
        _check_company(record.role, values)
        await service.update_user(session, record, UserUpdatePayload(**values))


class AdminUserView(FormView[AdminUser], model=AdminUser):
    name = "Office account"
    list_template = "lists/admin_users.html"
    sort_order = SortOrder([AdminUser.display_name, AdminUser.id])
    column_searchable_list = ("display_name", "email")
    form_create_rules = ("display_name", "email", "password")
    form_edit_rules = ("display_name", "email", "new_password", "is_active")

    async def build_fields(self, _session: AsyncSession) -> dict[str, Field]:
        return _build_account_fields()

    async def create_record(
        self, _request: Request, session: AsyncSession, values: FormValues
    ) -> AdminUser:
        return await service.create_admin_user(session, AccountPayload(**values))

    async def update_record(
        self, request: Request, session: AsyncSession, record: AdminUser, values: FormValues
    ) -> None:
        if record.id == get_admin_context(request).user.id and not values["is_active"]:
            raise ModelValidationError(is_active="Ask a colleague to deactivate your own account.")
        await service.update_admin_user(session, record, AccountUpdatePayload(**values))


def _build_account_fields() -> dict[str, Field]:
    password_rule = f"At least {MIN_PASSWORD_LENGTH} characters."
    # Keeps the browser from filling in the signed-in user's own password.
    password_attributes = {"autocomplete": "new-password"}
    return {
        "display_name": fields.build_required_field("Name"),
        "email": fields.build_required_field("E-mail"),
        "password": PasswordField(
            "Password", [fields.REQUIRED], description=password_rule, render_kw=password_attributes
        ),
        "new_password": PasswordField(
            "New password",
            filters=[lambda text: text or None],
            description=f"{password_rule} It signs the person out everywhere."
            " Leave it empty to keep the password.",
            render_kw=password_attributes,
        ),
        "is_active": BooleanField(
            "Active", description="Switch it off to end this person's access at once."
        ),
    }


def _check_company(role: str, values: FormValues) -> None:
    if (
        role == UserRole.SELF_INSTALLER
        and values["feature_self_install"]
        and not values["company_id"]
    ):
        raise ModelValidationError(company_id="Choose the self-installer's company.")
