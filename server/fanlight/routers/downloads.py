"""What the routes that return a file have in common."""

from typing import Any

from fanlight.models.field_types import UK_TIME_ZONE, get_current_time
from fanlight.models.sync import ErrorBody


def describe_download(media_type: str) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` of a route that returns a file, or a JSON error."""
    return {
        200: {"content": {media_type: {"schema": {"type": "string", "format": "binary"}}}},
        "4XX": {"model": ErrorBody},
    }


def build_download_headers(*, name: str, extension: str) -> dict[str, str]:
    """`name` goes into a header without escaping, so it must not contain a user's text."""
    today = get_current_time().astimezone(UK_TIME_ZONE).date()
    return {"Content-Disposition": f'attachment; filename="fanlight-{name}-{today}.{extension}"'}
