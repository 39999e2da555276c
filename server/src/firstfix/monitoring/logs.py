"""One format for the server's events and for those that libraries send through `logging`."""

import logging
import re
import sys
from types import TracebackType

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

# PostgreSQL quotes the failing row, with any password hash, before SQLAlchemy's "[SQL: ...]".
_ROW_VALUES_PATTERN = re.compile(r"\b(DETAIL|CONTEXT):  .*?(?=\n[ |]*\[SQL: |\Z)", re.DOTALL)

logger = structlog.get_logger()


def configure_logging(level: str) -> None:
    """Write readable lines to a terminal, and JSON lines to anything else."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        # The console renderer's own tracebacks would show local variables, such as passwords.
        structlog.processors.format_exc_info,
        _omit_row_values,
        structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)
        if sys.stdout.isatty()
        else structlog.processors.JSONRenderer(),
    ]
    structlog.configure(
        processors,
        structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(sys.stdout),
    )

    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[structlog.stdlib.add_logger_name],
            processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, *processors],
        )
    )
    logging.basicConfig(level=level.upper(), handlers=[handler], force=True)
    logging.captureWarnings(capture=True)
    sys.excepthook = _log_uncaught_exception


def _omit_row_values(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    if "exception" in event:
        event["exception"] = _ROW_VALUES_PATTERN.sub(r"\1: omitted", event["exception"])
    return event


def _log_uncaught_exception(
    _error_class: type[BaseException], error: BaseException, _traceback: TracebackType | None
) -> None:
    logger.critical("process_failed", exc_info=error)
