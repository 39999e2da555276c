"""Fills an empty, migrated database. Takes DATABASE_URL and MEDIA_STORAGE_URL."""

import asyncio

import typer
from definitions import load_seed_definition
from logo import draw_logo
from reference_records import create_reference_records
from sqlalchemy import exists, select
from work_orders import create_work_order

from firstfix.auth.models import User
from firstfix.database import open_database
from firstfix.media.storage import create_media_store
from firstfix.reports.installer_profile import convert_logo, save_installer_profile
from firstfix.reports.service import render_report
from firstfix.settings import ApiSettings


async def seed_database(settings: ApiSettings) -> None:
    seed = load_seed_definition()
    media_store = create_media_store(settings.media_storage_url)
    async with open_database(settings.database_url) as session_factory:
        async with session_factory.begin() as session:
            if await session.scalar(select(exists().where(User.email.in_(seed.users)))):
                return
            profile = await save_installer_profile(session, seed.installer)
            profile.logo_png = convert_logo(draw_logo(profile.company_name))
            records = await create_reference_records(session, media_store, seed)
            orders = [
                await create_work_order(session, media_store, records, order, seed.default_values)
                for order in seed.orders
            ]
        for order in orders:
            if order.synced_at:
                await render_report(session_factory, media_store, order.id)
    typer.echo(f"Seeded {len(orders)} work orders.")


if __name__ == "__main__":
    asyncio.run(seed_database(ApiSettings()))
