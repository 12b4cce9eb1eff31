"""The media type of a request body."""

from starlette.datastructures import Headers

MULTIPART_MEDIA_TYPE = "multipart/form-data"
FORM_MEDIA_TYPES = (MULTIPART_MEDIA_TYPE, "application/x-www-form-urlencoded")


def get_media_type(headers: Headers) -> str:
    return headers.get("content-type", "").partition(";")[0].strip().lower()
