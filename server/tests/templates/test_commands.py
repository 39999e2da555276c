from tests.cli import run_command
from tests.sync.protocol import pull_page
from tests.templates.guide_files import build_step_document, write_guide


async def test_validate_guide_lists_the_steps_without_a_database(tmp_path):
    result = await run_command(None, "validate-guide", write_guide(tmp_path))

    assert result.stdout == "test-guide is valid:\n  1. Mount it\n"


async def test_validate_guide_names_the_step_and_field(tmp_path):
    guide_path = write_guide(tmp_path, steps=[build_step_document(title="")])

    result = await run_command(None, "validate-guide", guide_path)

    assert result.exit_code == 1
    assert result.stderr.startswith("Error: test-guide.yaml: steps[mount].title: ")


async def test_published_guide_is_in_the_next_pull(tmp_path, database_url, client):
    await run_command(database_url, "publish-guide", write_guide(tmp_path))

    assert [template["slug"] for template in (await pull_page(client))["templates"]] == [
        "test-guide"
    ]


async def test_publish_guide_refuses_the_slug_of_a_shipped_guide(tmp_path, database_url):
    guide_path = write_guide(tmp_path).rename(tmp_path / "hardwired-tracker.yaml")

    result = await run_command(database_url, "publish-guide", guide_path)

    assert result.exit_code == 1
    assert "rename the file" in result.stderr
