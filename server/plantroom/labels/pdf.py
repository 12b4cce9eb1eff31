"""Renders labels on A4 sheets of 2 by 7 (Avery L7163). This blocks; call it in a worker thread."""

import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from html import escape
from io import BytesIO
from itertools import groupby

from reportlab.graphics.barcode.qr import QrCode
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.pdfbase.cidfonts import UnicodeCIDFont
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Paragraph

PAGE_WIDTH, PAGE_HEIGHT = A4
COLUMN_COUNT = 2
ROW_COUNT = 7
LABEL_WIDTH = 99.1 * mm
LABEL_HEIGHT = 38.1 * mm
COLUMN_GAP = 2.5 * mm
LEFT_MARGIN = (PAGE_WIDTH - COLUMN_COUNT * LABEL_WIDTH - COLUMN_GAP) / 2
TOP_MARGIN = (PAGE_HEIGHT - ROW_COUNT * LABEL_HEIGHT) / 2
# The QR code, with its quiet zone, fills a square at the left of the label.
TEXT_LEFT = LABEL_HEIGHT
TEXT_WIDTH = LABEL_WIDTH - TEXT_LEFT - 4 * mm
TEXT_GAP = 1 * mm
# A code that does not fit one line at this size is wrapped.
MIN_UNWRAPPED_FONT_SIZE = 7

# Neither font is embedded: PDF readers supply both. Helvetica covers only Windows-1252.
CHINESE_FONT = "STSong-Light"
HELVETICA_CHARACTERS = frozenset(bytes(range(256)).decode("cp1252", errors="ignore"))
registerFont(UnicodeCIDFont(CHINESE_FONT))


@dataclass(frozen=True)
class Label:
    url: str
    code: str
    name: str
    location: str


@dataclass(frozen=True)
class TextStyle:
    font_name: str
    max_font_size: float
    max_height: float
    prefers_one_line: bool = False


CODE_STYLE = TextStyle("Helvetica-Bold", 18, 8 * mm, prefers_one_line=True)
NAME_STYLE = TextStyle("Helvetica", 12, 12.5 * mm)
LOCATION_STYLE = TextStyle("Helvetica", 9, 9.5 * mm)


def render_labels(labels: Sequence[Label], *, title: str) -> bytes:
    buffer = BytesIO()
    canvas = Canvas(buffer, pagesize=A4)
    canvas.setTitle(title)
    canvas.setViewerPreference("PrintScaling", "None")
    labels_per_page = COLUMN_COUNT * ROW_COUNT
    for start_index in range(0, len(labels), labels_per_page):
        draw_page(canvas, labels[start_index : start_index + labels_per_page])
    canvas.save()
    return buffer.getvalue()


def draw_page(canvas: Canvas, labels: Sequence[Label]) -> None:
    for index, label in enumerate(labels):
        row_index, column_index = divmod(index, COLUMN_COUNT)
        canvas.saveState()
        canvas.translate(
            LEFT_MARGIN + column_index * (LABEL_WIDTH + COLUMN_GAP),
            PAGE_HEIGHT - TOP_MARGIN - (row_index + 1) * LABEL_HEIGHT,
        )
        draw_label(canvas, label)
        canvas.restoreState()
    canvas.showPage()


def draw_label(canvas: Canvas, label: Label) -> None:
    canvas.setStrokeGray(0.8)
    canvas.setLineWidth(0.3)
    canvas.roundRect(0, 0, LABEL_WIDTH, LABEL_HEIGHT, 2 * mm)
    QrCode(label.url, width=LABEL_HEIGHT, height=LABEL_HEIGHT, qrLevel="M").drawOn(canvas, 0, 0)

    paragraphs = [
        fit_text(label.code, CODE_STYLE),
        fit_text(label.name, NAME_STYLE),
        fit_text(label.location, LOCATION_STYLE),
    ]
    text_height = sum(paragraph.height + TEXT_GAP for paragraph in paragraphs) - TEXT_GAP
    top = (LABEL_HEIGHT + text_height) / 2
    for paragraph in paragraphs:
        paragraph.drawOn(canvas, TEXT_LEFT, top - paragraph.height)
        top -= paragraph.height + TEXT_GAP


def fit_text(text: str, style: TextStyle) -> Paragraph:
    """Return `text` wrapped, at a font size reduced until all of it fits `style.max_height`."""
    markup = build_markup(text)
    font_size = style.max_font_size
    while True:
        paragraph_style = ParagraphStyle(
            "label",
            fontName=style.font_name,
            fontSize=font_size,
            leading=1.2 * font_size,
            wordWrap=None if HELVETICA_CHARACTERS.issuperset(text) else "CJK",
        )
        paragraph = Paragraph(markup, paragraph_style)
        _, height = paragraph.wrap(TEXT_WIDTH, style.max_height)
        is_one_line = style.prefers_one_line and font_size >= MIN_UNWRAPPED_FONT_SIZE
        if height <= (paragraph_style.leading if is_one_line else style.max_height):
            return paragraph
        font_size *= 0.92


def build_markup(text: str) -> str:
    """Escape `text`, and set the runs that Helvetica lacks in the Chinese font."""
    characters = "".join(map(replace_missing_glyph, text))
    markup = ""
    for is_latin, run in groupby(characters, lambda character: character in HELVETICA_CHARACTERS):
        escaped_run = escape("".join(run), quote=False)
        markup += escaped_run if is_latin else f'<font name="{CHINESE_FONT}">{escaped_run}</font>'
    return markup


def replace_missing_glyph(character: str) -> str:
    """Return `character` if a font has it, else its compatibility form (₂ gives 2), else a box."""
    for text in (character, unicodedata.normalize("NFKC", character)):
        if HELVETICA_CHARACTERS.issuperset(text) or text.encode("gbk", errors="ignore"):
            return text
    return "□"
