import hashlib
import re
from io import BytesIO

import pytest
from pypdf import PdfReader

from tests.cli import run_command
from tests.reports.builders import extract_page_texts


@pytest.fixture
async def customer_pdf(client, order):
    return (await client.get(f"/orders/{order.id}/report")).content


@pytest.fixture
def printed_code(customer_pdf):
    first_page = extract_page_texts(PdfReader(BytesIO(customer_pdf)))[0]
    return re.search(r"Verification code (\S+)", first_page)[1]


@pytest.fixture
def verify_report(settings):
    async def verify_report(*arguments):
        return await run_command(
            settings.database_url,
            *("verify-report", *arguments),
            media_storage_url=settings.media_storage_url,
        )

    return verify_report


async def test_finds_the_order_whatever_the_case_and_separators(verify_report, order, printed_code):
    result = await verify_report(printed_code.lower().replace("-", " "))

    assert result.stdout.startswith(f"Order: {order.number}\n")


async def test_prints_the_hash_of_the_customer_copy(verify_report, customer_pdf, printed_code):
    result = await verify_report(printed_code)

    assert hashlib.sha256(customer_pdf).hexdigest() in result.stdout


async def test_writes_the_archive_copy(verify_report, printed_code, tmp_path):
    await verify_report(printed_code, "--output", tmp_path / "archive.pdf")

    assert "Archive copy" in extract_page_texts(PdfReader(tmp_path / "archive.pdf"))[0]


async def test_does_not_overwrite_a_file(verify_report, printed_code, tmp_path):
    output_path = tmp_path / "archive.pdf"
    output_path.write_text("original")

    result = await verify_report(printed_code, "--output", output_path)

    assert (result.exit_code, output_path.read_text()) == (1, "original")


async def test_unknown_code_is_an_error(verify_report):
    result = await verify_report("0000-0000-0000")

    assert result.exit_code == 1
    assert result.stderr == "Error: no report has verification code 0000-0000-0000\n"
