"""Converts every exception to a {code, message, fields?} response that omits the input."""

from collections.abc import Mapping
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from trialside.errors import DomainError, InvalidFieldsError, ServiceUnavailableError

logger = structlog.get_logger()

HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "too_large"}
FIELD_CODES_BY_ERROR_TYPE = {
    "missing": "required",
    "required": "required",
    "string_too_short": "too_short",
    "too_short": "too_short",
    "string_too_long": "too_long",
    "too_long": "too_long",
    "greater_than_equal": "out_of_range",
    "less_than_equal": "out_of_range",
    "out_of_range": "out_of_range",
}


class ErrorResponse(BaseModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


def build_error_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)


def get_field_path(error: Mapping[str, Any]) -> str:
    """Return the dotted path without its first segment, which is "body", "query" or "path"."""
    source, *path = error["loc"]
    if not path or error["type"] == "json_invalid":
        return str(source)
    return ".".join(map(str, path))


def get_field_code(error: Mapping[str, Any]) -> str:
    if error["type"] == "string_too_short" and error["ctx"]["min_length"] == 1:
        return "required"
    if error["type"] == "value_error" and get_field_path(error).lower().endswith("email"):
        return "invalid_email"
    return FIELD_CODES_BY_ERROR_TYPE.get(error["type"], "invalid")


async def handle_domain_error(request: Request, error: DomainError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    return build_error_response(error.status_code, body, error.headers)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    fields = {get_field_path(item): get_field_code(item) for item in error.errors()}
    return await handle_domain_error(request, InvalidFieldsError(fields))


async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    code = HTTP_ERROR_CODES.get(error.status_code, "bad_request")
    body = ErrorResponse(code=code, message=error.detail)
    return build_error_response(error.status_code, body, error.headers)


async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
    logger.error("database_unavailable", error_type=type(error).__name__)
    return await handle_domain_error(request, ServiceUnavailableError("Database is unavailable"))


async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    body = ErrorResponse(code="internal_error", message="Internal server error")
    return build_error_response(500, body)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(DomainError)(handle_domain_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(sqlalchemy_errors.OperationalError)(handle_database_outage)
    app.exception_handler(sqlalchemy_errors.TimeoutError)(handle_database_outage)
    app.exception_handler(Exception)(handle_unexpected_error)
