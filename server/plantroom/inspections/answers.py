"""What counts as an answer to a check item, and which answers are flagged."""

import re
from uuid import UUID

from plantroom.errors import InvalidInputError
from plantroom.inspections.schemas import (
    Answer,
    CheckItem,
    CheckItemType,
    RoundResult,
    RoundResultInput,
)

NUMBER_PATTERN = re.compile(r"[+-]?(\d{1,18}(\.\d*)?|\.\d+)", re.ASCII)
# Full-width digits and signs, and each character that a keyboard offers as a decimal separator.
ASCII_EQUIVALENTS = str.maketrans("０１２３４５６７８９＋－−,，．。", "0123456789+--....")


def parse_number(text: str) -> float:
    normalized_text = text.translate(ASCII_EQUIVALENTS)
    if not NUMBER_PATTERN.fullmatch(normalized_text):
        raise ValueError(f"{text!r} is not a decimal number")
    return float(normalized_text)


def convert_answer(item_type: CheckItemType, value: Answer) -> Answer:
    match item_type, value:
        case (
            (CheckItemType.BOOL, bool())
            | (CheckItemType.NUMBER, float())
            | (CheckItemType.TEXT, str())
        ):
            return value
        case CheckItemType.NUMBER, str(text):
            return parse_number(text)
        case CheckItemType.PHOTO, str(text):
            return str(UUID(text))
    raise ValueError(f"{value!r} does not have the type {item_type}")


def parse_answer(item: CheckItem, value: Answer | None, *, field: str) -> Answer | None:
    """Return the trimmed `value` in the type of `item`, or None if it is blank."""
    if value is None or value == "":
        return None
    try:
        return convert_answer(item.type, value)
    except ValueError:
        raise InvalidInputError(
            "invalid_answer",
            f"{value!r} does not answer the {item.type} item {item.label!r}",
            field=field,
        ) from None


def is_flagged(item: CheckItem, answer: Answer) -> bool:
    if isinstance(answer, bool):
        return item.expected_answer not in (None, answer)
    if isinstance(answer, float):
        is_low = item.min is not None and answer < item.min
        is_high = item.max is not None and answer > item.max
        return is_low or is_high
    return False


def build_result(item: CheckItem, entry: RoundResultInput) -> RoundResult | None:
    """Return the result to store for `entry`, or None if it holds no answer."""
    field = format_result_field(entry.equipment_id, item.id)
    answer = parse_answer(item, entry.value, field=field)
    photos = list(dict.fromkeys(entry.photos))
    if item.type is CheckItemType.PHOTO:
        if isinstance(answer, str) and UUID(answer) not in photos:
            photos.insert(0, UUID(answer))
        answer = str(photos[0]) if photos else None
    elif photos:
        raise InvalidInputError(
            "invalid_answer", f"the {item.type} item {item.label!r} takes no photos", field=field
        )
    if answer is None:
        return None
    return RoundResult(
        equipment_id=entry.equipment_id,
        item_id=item.id,
        value=answer,
        photos=photos,
        photo_url=f"/images/{photos[0]}" if photos else None,
        flagged=is_flagged(item, answer),
    )


def format_result_field(equipment_id: UUID, item_id: str) -> str:
    return f"results.{equipment_id}.{item_id}"
