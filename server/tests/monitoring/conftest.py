import json
import logging
import sys
from contextlib import redirect_stdout
from io import StringIO

import pytest
import structlog

from firstfix.monitoring.logs import configure_logging


@pytest.fixture
def read_log(monkeypatch):
    """Configures logging as a server does. Returns a function that parses the lines."""
    monkeypatch.setattr(sys, "excepthook", sys.excepthook)
    monkeypatch.setattr(logging.root, "handlers", [])
    with redirect_stdout(StringIO()) as output:
        configure_logging("info")
    yield lambda: [json.loads(line) for line in output.getvalue().splitlines()]
    structlog.reset_defaults()
    logging.captureWarnings(capture=False)
    logging.root.setLevel(logging.WARNING)
