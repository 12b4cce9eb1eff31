"""The language of the demo's names, which are users' text and so are not translated by the app."""

import os

from plantroom.language import Language

DEMO_LANGUAGE = Language(os.environ.get("DEMO_LANGUAGE", Language.EN))


def choose_text(english: str, chinese: str) -> str:
    return chinese if DEMO_LANGUAGE is Language.ZH else english
