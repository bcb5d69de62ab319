"""One JSON object a line on standard error, for this package and for its libraries."""

import logging
import traceback
from typing import Any

import structlog
from structlog.typing import EventDict, ExcInfo, Processor

# At INFO, httpx2 logs gateway URLs, which can contain credentials, and Celery logs every poll.
QUIET_LOGGERS = ("httpx2", "celery.app.trace", "celery.beat", "celery.worker.strategy")
UVICORN_LOGGERS = ("uvicorn", "uvicorn.access")


def describe_exception(exc_info: ExcInfo) -> dict[str, Any]:
    """Return the type and stack, without the message: drivers and validators quote values."""
    error_type, _, error_traceback = exc_info
    frames = traceback.extract_tb(error_traceback)
    return {
        "type": f"{error_type.__module__}.{error_type.__qualname__}",
        "stack": [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames],
    }


def structure_library_record(logger: object, method_name: str, event: EventDict) -> EventDict:
    """Replace the library messages that would quote a query string or an exception."""
    record: logging.LogRecord = event["_record"]
    arguments = event.pop("positional_args", ())
    if record.name == "uvicorn.access":
        _, method, url, _, status = arguments
        event.update(event="request", method=method, path=url.partition("?")[0], status=status)
    elif record.exc_info:
        event["event"] = "unhandled_exception"
    return event


def configure_logging() -> None:
    shared_processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(describe_exception),
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[structure_library_record, *shared_processors],
            pass_foreign_args=True,
            processor=structlog.processors.JSONRenderer(),
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.INFO, force=True)
    logging.captureWarnings(True)
    for name in QUIET_LOGGERS:
        logging.getLogger(name).setLevel(logging.WARNING)
    for name in UVICORN_LOGGERS:
        logger = logging.getLogger(name)
        # uvicorn --no-access-log leaves its access logger without handlers; it stays silent.
        logger.handlers = [handler] if logger.handlers else []
