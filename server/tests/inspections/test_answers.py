import pytest

from plantroom.errors import InvalidInputError
from plantroom.inspections.answers import is_flagged, parse_answer
from plantroom.inspections.schemas import CheckItem


def build_item(item_type, **fields):
    return CheckItem(id="item", label="Item", type=item_type, **fields)


@pytest.mark.parametrize(
    ("text", "expected_number"),
    [
        ("7,5", 7.5),
        ("１２．５", 12.5),
        ("１２，５", 12.5),
        ("3。2", 3.2),
        ("－4", -4),
        (".5", 0.5),
        ("0", 0),
    ],
)
def test_typed_number_is_parsed(text, expected_number):
    assert parse_answer(build_item("number"), text, field="value") == expected_number


@pytest.mark.parametrize(
    ("item_type", "value"),
    [
        ("number", "1,234.5"),
        ("number", "nan"),
        ("number", "1e999"),
        ("number", "10²"),
        ("number", "9" * 19),
        ("number", True),
        ("bool", 1.0),
        ("bool", "yes"),
        ("text", False),
        ("photo", "panel.jpg"),
    ],
)
def test_value_of_another_type_is_refused(item_type, value):
    with pytest.raises(InvalidInputError, match=f"the {item_type} item"):
        parse_answer(build_item(item_type), value, field="value")


@pytest.mark.parametrize(
    ("item", "answer", "expected_flag"),
    [
        (build_item("number", min=0, max=10), 12.0, True),
        (build_item("number", min=0, max=10), -0.1, True),
        (build_item("number", min=0, max=10), 10.0, False),
        (build_item("number", min=0, max=10), 0.0, False),
        (build_item("number"), 1e9, False),
        (build_item("bool", expected_answer=True), False, True),
        (build_item("bool", expected_answer=False), True, True),
        (build_item("bool", expected_answer=False), False, False),
        (build_item("bool"), False, False),
        (build_item("text", max=1), "12", False),
    ],
)
def test_flag_follows_the_limits_of_the_item(item, answer, expected_flag):
    assert is_flagged(item, answer) is expected_flag
