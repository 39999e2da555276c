import asyncio

from sqlalchemy.ext.asyncio import AsyncSession

from firstfix.imports.duplicates import remove_duplicate_rows
from firstfix.imports.errors import quote_value
from firstfix.imports.names import normalize_name
from firstfix.imports.order_lookups import OrderLookups, load_order_lookups
from firstfix.imports.order_plan import OrderPlan, apply_order_plan
from firstfix.imports.order_planner import OrderPlanner
from firstfix.imports.order_rows import OrderRow, parse_order_rows
from firstfix.imports.results import ImportResult
from firstfix.imports.tables import Table
from firstfix.reports.installer_profile import get_time_zone
from firstfix.templates.models import GuideTemplate


async def import_orders(session: AsyncSession, table: Table, is_dry_run: bool) -> ImportResult:
    rows = await asyncio.to_thread(parse_order_rows, table, await get_time_zone(session))
    lookups = await load_order_lookups(session, rows)
    rows, plan = await asyncio.to_thread(_plan_rows, table, rows, lookups)
    table.raise_errors()
    if not is_dry_run:
        await apply_order_plan(session, plan)
    return ImportResult(rows, table.list_ignored_columns(), table.warnings, plan.list_new_names())


def _plan_rows(
    table: Table, rows: list[OrderRow], lookups: OrderLookups
) -> tuple[list[OrderRow], OrderPlan]:
    resolved_rows = []
    for row in rows:
        has_template = _resolve_template(table, row, lookups)
        if row.technician_email not in lookups.users_by_email:
            text = (
                f"No app user has the e-mail {quote_value(row.technician_email)}."
                " Check the spelling, or add the account under App users."
            )
            table.add_error(row.row_number, "technician_email", text)
        elif has_template:
            resolved_rows.append(row)
    unique_rows = _remove_duplicate_orders(table, resolved_rows)
    planner = OrderPlanner(table, lookups)
    for row in unique_rows:
        planner.add_row(row)
    return unique_rows, planner.plan


def _resolve_template(table: Table, row: OrderRow, lookups: OrderLookups) -> bool:
    """Set `row.template_slug`, or add an error and return False."""
    named_template = _find_named_template(table, row, lookups)
    if named_template is None:
        return False
    row.job_type = row.job_type or named_template.work_order_type
    template = lookups.find_template_of_type(named_template, row.job_type)
    if template is None:
        choices = "; ".join(template.name for template in lookups.list_templates(row.job_type))
        text = f"{quote_value(row.kit)} has no {row.job_type} guide. Use one of: {choices}."
        table.add_error(row.row_number, "kit", text)
        return False
    row.kit, row.template_slug = template.name, template.slug
    return True


def _find_named_template(
    table: Table, row: OrderRow, lookups: OrderLookups
) -> GuideTemplate | None:
    templates = lookups.find_templates(row.kit)
    if len(templates) == 1:
        return templates[0]
    if templates:
        cause, choices = "Several guides are", [template.slug for template in templates]
    else:
        cause = "No guide is"
        choices = [template.name for template in lookups.list_templates(row.job_type or "install")]
    text = f"{cause} called {quote_value(row.kit)}. Use one of: {'; '.join(choices)}."
    table.add_error(row.row_number, "kit", text)
    return None


def _remove_duplicate_orders(table: Table, rows: list[OrderRow]) -> list[OrderRow]:
    referenced_rows = remove_duplicate_rows(
        table,
        (row for row in rows if row.external_ref),
        get_key=lambda row: row.external_ref,
        conflict_template=(
            "Row {row_number} has the same reference, but {value} in this column."
            " Give each order its own reference."
        ),
    )
    unreferenced_rows = remove_duplicate_rows(
        table,
        (row for row in rows if not row.external_ref),
        get_key=lambda row: (normalize_name(row.company), row.normalized_plate, row.template_slug),
        conflict_template=(
            "Row {row_number} has the same vehicle and kit, but {value} in this column."
            " Keep one row, or give each its own reference."
        ),
    )
    return sorted(referenced_rows + unreferenced_rows, key=lambda row: row.row_number)
