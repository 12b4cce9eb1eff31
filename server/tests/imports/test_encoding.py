import pytest

from plantroom.imports.encoding import decode_text
from tests.imports.spreadsheets import build_csv
from tests.imports.support import EXPECTED_VALUES, ROW, get_file_refusal, parse_values


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "gbk", "utf-16"])
def test_encoding_does_not_change_the_values(encoding):
    assert parse_values(build_csv(ROW, encoding=encoding)) == EXPECTED_VALUES


def test_utf_8_with_much_punctuation_is_not_read_as_gbk():
    text = "A|P-1|#1|hvac|-1|t|°C||\n" * 3
    assert decode_text(text.encode()) == text


@pytest.mark.parametrize(
    ("text", "encoding"),
    [
        ("Café, m³, °C", "utf-8"),
        ("Łódź", "utf-8"),
        ("¥/度", "utf-8"),
        ("A¥", "utf-8-sig"),
        ("A座", "gbk"),
    ],
)
def test_file_with_few_non_ascii_characters_is_decoded(text, encoding):
    content = build_csv({"point_key": text}, encoding=encoding)
    assert parse_values(content)["point_key"] == text


@pytest.mark.parametrize(
    ("text", "encoding"), [("A楼", "gbk"), ("水系统", "gbk"), ("°C", "cp1252")]
)
def test_file_that_is_valid_in_another_encoding_is_refused(text, encoding):
    content = build_csv({"room": text}, encoding=encoding)
    assert get_file_refusal(content) == (422, "ambiguous_encoding")
