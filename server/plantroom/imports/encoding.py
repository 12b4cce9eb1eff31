"""Decodes a CSV file, which does not declare its encoding."""

import re

from charset_normalizer import CharsetMatch, from_bytes

from plantroom.imports.errors import InvalidFileError

# In order of preference, because UTF-8 is often valid GBK too.
ENCODINGS = ["utf_8", "gb18030", "utf_16"]
COMMON_GBK_CHARACTER = re.compile(rb"[\xa1-\xfe]{2}")
# Anything but ASCII, the signs of units, and accented letters.
NON_ENGLISH_CHARACTER = re.compile(r"[^\x00-\x7f°º±²³µμΩà-ÿ]")


def decode_text(content: bytes) -> str:
    # Codes and units are not prose, so the library's plausibility filters and ranking are unused.
    matches = from_bytes(content, cp_isolation=ENCODINGS, threshold=10, language_threshold=1)
    match = min(matches, key=lambda match: ENCODINGS.index(match.encoding), default=None)
    if match is None:
        raise InvalidFileError(
            "unsupported_encoding", "file is not XLSX, or CSV in the UTF-8, GBK or UTF-16 encoding"
        )
    if not match.bom and is_ambiguous(match):
        raise InvalidFileError(
            "ambiguous_encoding",
            "the encoding of file is ambiguous; save it as XLSX, or as UTF-8 with a byte order "
            'mark ("CSV UTF-8" in Excel)',
        )
    return str(match)


def is_ambiguous(match: CharsetMatch) -> bool:
    """`°C` in Windows-1252 is a rare character of GBK, and `楼` in GBK is `¥` in UTF-8."""
    if match.encoding == "gb18030":
        return not COMMON_GBK_CHARACTER.search(match.raw)
    characters = list(filter(NON_ENGLISH_CHARACTER.match, set(str(match))))
    return bool(characters) and all(
        COMMON_GBK_CHARACTER.fullmatch(character.encode()) for character in characters
    )
