import pytest

from tests.cli import run_command
from tests.sync.protocol import pull_page


async def test_created_key_is_accepted(database_url, anonymous_client, order):
    result = await run_command(
        database_url, "create-integration-key", "Fleet", "--company-id", order.company_id
    )

    headers = {"Authorization": f"Bearer {result.stdout.strip()}"}
    assert (
        await anonymous_client.get("/integrations/installations", headers=headers)
    ).status_code == 200


async def test_key_needs_an_explicit_scope(database_url):
    result = await run_command(database_url, "create-integration-key", "Fleet")

    assert result.stderr == "Error: pass either --company-id or --all-companies\n"


async def test_revoked_key_is_refused(database_url, platform):
    await run_command(database_url, "revoke-integration-key", platform.key.id)

    assert (await platform.post_records()).status_code == 401


@pytest.mark.parametrize(
    ("address", "expected"),
    [("fleet.example.com:5027", "fleet.example.com:5027"), ("a;102:1", None)],
)
async def test_sets_only_a_valid_fleet_platform_address(
    database_url, client, order, address, expected
):
    await run_command(database_url, "set-fleet-platform", order.company_id, address)

    assert (await pull_page(client))["companies"][0]["fleetPlatformAddress"] == expected
