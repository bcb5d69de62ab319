"""Domain exceptions. error_handlers.py converts them to responses."""


class DomainError(Exception):
    status_code = 400
    code = "bad_request"

    def __init__(
        self, message: str, *, code: str | None = None, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.code
        self.headers = headers
        self.fields: dict[str, str] | None = None


class UnauthorizedError(DomainError):
    status_code = 401
    code = "unauthorized"


class ForbiddenError(DomainError):
    status_code = 403
    code = "forbidden"


class NotFoundError(DomainError):
    status_code = 404
    code = "not_found"


class ConflictError(DomainError):
    status_code = 409
    code = "conflict"


class IdConflictError(ConflictError):
    """The client-generated id belongs to a row that this request did not create."""

    code = "id_conflict"


class CodeExpiredError(DomainError):
    status_code = 410
    code = "code_expired"


class TooLargeError(DomainError):
    status_code = 413
    code = "too_large"


class InvalidFieldsError(DomainError):
    status_code = 422
    code = "validation_error"

    def __init__(self, fields: dict[str, str]) -> None:
        """fields maps a camelCase field path to a field error code."""
        super().__init__(f"Invalid fields: {', '.join(fields)}")
        self.fields = fields


class ServiceUnavailableError(DomainError):
    status_code = 503
    code = "service_unavailable"
