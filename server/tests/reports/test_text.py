import pytest

from firstfix.schemas import MAX_LONG_TEXT_LENGTH
from tests.factories import build_requirement, build_step
from tests.reports.builders import (
    create_note,
    create_step_result,
    create_synced_order,
    download_text,
)


@pytest.fixture(params=["Ж", "ЖЖЖЖ ", "Ж\n"], ids=["one word", "many words", "many lines"])
def long_text(request):
    return request.param * (MAX_LONG_TEXT_LENGTH // len(request.param))


@pytest.mark.parametrize("name", ["Łukasz Wróbel", "Ελένη Παππά", "Ґалина Жукова", "Nguyễn Thị"])
async def test_prints_a_name_in_its_script(session, client, technician, name):
    order = await create_synced_order(session, technician, customer_contact_name=name)

    assert name in await download_text(client, order)


@pytest.mark.parametrize(
    "text", ["<b>bold</b> &amp; <unclosed", '<img src="a.png"/>', "(a\\b) {0}"]
)
async def test_prints_markup_as_text(session, client, technician, text):
    order = await create_synced_order(session, technician)
    await create_note(session, order, text)

    assert text in await download_text(client, order)


async def test_prints_all_of_the_longest_note(session, client, technician, long_text):
    order = await create_synced_order(session, technician)
    await create_note(session, order, long_text)

    assert (await download_text(client, order)).count("Ж") == long_text.count("Ж")


async def test_prints_all_of_the_longest_input(session, client, technician, long_text):
    step = build_step("mount", build_requirement("detail", "note"))
    order = await create_synced_order(session, technician, [step])
    await create_step_result(session, order, "mount", {"detail": long_text})

    assert (await download_text(client, order)).count("Ж") == long_text.count("Ж")


@pytest.mark.parametrize("column_name", ["site_address", "unsigned_reason"])
async def test_summary_continues_on_further_pages(
    session, client, technician, column_name, long_text
):
    order = await create_synced_order(session, technician, **{column_name: long_text})

    assert (await download_text(client, order)).count("Ж") == long_text.count("Ж")
