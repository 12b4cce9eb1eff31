"""Languages of the text that the server sends to people."""

from enum import StrEnum


class Language(StrEnum):
    EN = "en"
    ZH = "zh"
