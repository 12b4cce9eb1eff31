"""Parsers of cell text. Each raises `ValueError` with a message that names the cause."""

import re
from collections.abc import Callable, Collection, Mapping
from functools import partial

from plantroom.imports.columns import (
    BOOLEANS,
    ENERGY_TYPES,
    POINT_KINDS,
    SYSTEM_TYPES,
    ChoiceT,
    Column,
)
from plantroom.imports.text import normalize_keyword

Parser = Callable[[str], object]

NUMERIC_COLUMNS = frozenset(
    {
        Column.OFFLINE_TIMEOUT_SEC,
        Column.MULTIPLIER,
        Column.WARN_LOW,
        Column.WARN_HIGH,
        Column.ALARM_LOW,
        Column.ALARM_HIGH,
        Column.DELAY_SEC,
        Column.HYSTERESIS,
    }
)
ASCII_SIGNS = str.maketrans("−–＋，。", "--+,.")
NUMBER = re.compile(r"[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?", re.IGNORECASE)
# 1,500 does not match: its comma may be a thousands separator.
DECIMAL_COMMA_NUMBER = re.compile(r"[+-]?(?![1-9]\d{0,2},\d{3}$)\d+,\d+")
GROUPED_NUMBER = re.compile(r"[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?")
FLOOR = re.compile(
    r"(?:(?P<basement>B|-|地下|负)|[FL+]|地上)?"
    r"(?:(?P<digits>\d{1,4})(?:[.,]0+)?|(?P<numeral>[一二三四五六七八九十]{1,3}))"
    r"(?:/?F|层|楼)?",
    re.IGNORECASE,
)
CHINESE_DIGITS = ("", *"一二三四五六七八九")
CHINESE_TENS = ("", "十", *(f"{digit}十" for digit in CHINESE_DIGITS[2:]))
CHINESE_NUMERALS = [tens + digit for tens in CHINESE_TENS for digit in CHINESE_DIGITS]


def build_parsers(number_texts: Collection[str]) -> dict[Column, Parser]:
    """Return the parser of each column, for a file whose numeric cells are `number_texts`."""
    decimal_separator = find_decimal_separator(number_texts)
    parse_file_number = partial(parse_number, decimal_separator=decimal_separator)
    return {
        **dict.fromkeys(Column, str),
        **dict.fromkeys(NUMERIC_COLUMNS, parse_file_number),
        Column.FLOOR: parse_floor,
        Column.SYSTEM: partial(parse_choice, choices=SYSTEM_TYPES),
        Column.KIND: partial(parse_choice, choices=POINT_KINDS),
        Column.ENERGY_TYPE: partial(parse_choice, choices=ENERGY_TYPES),
        Column.MONITORED: partial(parse_choice, choices=BOOLEANS),
    }


def find_decimal_separator(number_texts: Collection[str]) -> str | None:
    """Return None if `number_texts` show neither separator, or both."""
    texts = [text.translate(ASCII_SIGNS) for text in number_texts]
    has_point = any("." in text for text in texts)
    has_decimal_comma = any(map(DECIMAL_COMMA_NUMBER.fullmatch, texts))
    if has_point == has_decimal_comma:
        return None
    return "." if has_point else ","


def parse_number(text: str, *, decimal_separator: str | None) -> float:
    number_text = text.translate(ASCII_SIGNS)
    if decimal_separator == ",":
        number_text = number_text.replace(",", ".")
    elif decimal_separator == "." and GROUPED_NUMBER.fullmatch(number_text):
        number_text = number_text.replace(",", "")
    if not NUMBER.fullmatch(number_text):
        raise ValueError(
            f"{text!r} is not a number such as -1234.5; use a decimal point, and no thousands "
            "separator or unit"
        )
    return float(number_text)


def parse_floor(text: str) -> int:
    match = FLOOR.fullmatch(re.sub(r"(?<!\d) | (?!\d)", "", text.translate(ASCII_SIGNS)))
    if not match or not (match["digits"] or match["numeral"] in CHINESE_NUMERALS):
        raise ValueError(f"{text!r} is not a floor such as 12, 12F, B2 or -2")
    number = int(match["digits"]) if match["digits"] else CHINESE_NUMERALS.index(match["numeral"])
    return -number if match["basement"] else number


def parse_choice(text: str, *, choices: Mapping[str, ChoiceT]) -> ChoiceT:
    keyword = normalize_keyword(text)
    if keyword not in choices:
        names = dict.fromkeys(str(choice).lower() for choice in choices.values())
        raise ValueError(f"{text!r} is not one of {', '.join(names)}")
    return choices[keyword]
