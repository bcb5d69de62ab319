from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from trialside.error_handlers import ErrorResponse, build_error_response

MEBIBYTE = 1024 * 1024
MAX_BODY_BYTES = MEBIBYTE
# A 25 MB file and its multipart fields.
MAX_UPLOAD_BYTES = 26 * MEBIBYTE


class BodyLimitMiddleware:
    """Limits request bodies, which FastAPI reads before it authenticates the caller."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            await self.app(scope, receive, send)
            return
        headers = Headers(scope=scope)
        is_multipart = headers.get("content-type", "").startswith("multipart/form-data")
        is_upload = is_multipart and scope["path"].startswith("/documents")
        max_bytes = MAX_UPLOAD_BYTES if is_upload else MAX_BODY_BYTES
        # Starlette refuses a declared length in plain text; clients expect an ErrorResponse.
        if int(headers.get("content-length", 0)) > max_bytes:
            body = ErrorResponse(code="too_large", message=f"Body exceeds {max_bytes} bytes")
            await build_error_response(413, body)(scope, receive, send)
        else:
            await RequestBodyLimitMiddleware(self.app, max_bytes)(scope, receive, send)
