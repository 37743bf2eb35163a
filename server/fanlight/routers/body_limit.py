"""Refuses an oversized request body before a route buffers it."""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from fanlight.limits import MAX_IMPORT_BYTES, MAX_JSON_BODY_BYTES, MAX_PHOTO_BYTES

MULTIPART_OVERHEAD_BYTES = 64 * 1024


def get_max_body_bytes(path: str) -> int:
    if path.startswith("/imports/"):
        return MAX_IMPORT_BYTES + MULTIPART_OVERHEAD_BYTES
    if path.endswith("/photos"):
        return MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES
    return MAX_JSON_BODY_BYTES


class BodyLimitMiddleware:
    """Starlette's own limit is one size for all routes and answers in plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes = get_max_body_bytes(scope["path"])
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_bytes:
                detail = f"the request body exceeds max_bytes={max_bytes}"
                raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, detail)

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
