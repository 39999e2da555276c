import logging

import pytest
from pydantic import ValidationError
from sqlalchemy.exc import IntegrityError

from firstfix.auth.schemas import LoginRequest

library_logger = logging.getLogger("library")


def test_library_line_is_json(read_log):
    library_logger.warning("Port %d is busy", 80)

    [event] = read_log()
    assert (event["event"], event["level"]) == ("Port 80 is busy", "warning")


async def test_database_exception_omits_the_failing_row(session, technician, read_log):
    password_hash = technician.password_hash
    technician.display_name = None
    with pytest.raises(IntegrityError) as exception_info:
        await session.commit()

    library_logger.error("Failed", exc_info=exception_info.value)

    [event] = read_log()
    assert "violates not-null constraint" in event["exception"]
    assert password_hash[:30] not in event["exception"]


def test_validation_exception_omits_the_input(read_log):
    body = {"password": "correct horse"}
    with pytest.raises(ValidationError) as exception_info:
        LoginRequest.model_validate(body)

    library_logger.error("Failed", exc_info=exception_info.value)

    [event] = read_log()
    assert body["password"] not in event["exception"]
