"""Normalisation of text that people type or paste into a spreadsheet."""

import re
import string
import unicodedata

FULL_WIDTH_OFFSET = 0xFEE0
# Other full-width punctuation is correct in Chinese text, and is kept.
HALF_WIDTH_FORMS = {
    ord(character) + FULL_WIDTH_OFFSET: character
    for character in string.ascii_letters + string.digits + "-_./"
}
INVISIBLE_CHARACTER = re.compile(r"\r\n|[\s\x00-\x1f\x7f-\x9f\u200b\ufeff\ufffe\uffff]")
SEPARATORS = re.compile(r"[\s_.*:。-]+")


def normalize_text(text: str) -> str:
    """Return `text` trimmed, on one line and in NFC, with half-width letters and digits."""
    text = INVISIBLE_CHARACTER.sub(" ", text).translate(HALF_WIDTH_FORMS)
    return unicodedata.normalize("NFC", text).strip()


def normalize_keyword(text: str) -> str:
    """Return a header or a choice without its case, character width and word separators."""
    return SEPARATORS.sub("", unicodedata.normalize("NFKC", text).casefold())


def normalize_building_name(name: str) -> str:
    return "".join(unicodedata.normalize("NFKC", name).casefold().split())
