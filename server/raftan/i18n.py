"""Text for members, in Turkish and English."""

from dataclasses import dataclass
from enum import StrEnum

from flask import g, request


class Language(StrEnum):
    TR = "tr"
    EN = "en"


@dataclass(frozen=True)
class LocalizedText:
    """One `str.format` template per language."""

    tr: str
    en: str

    def format(self, language: Language, **parameters: object) -> str:
        template = self.tr if language is Language.TR else self.en
        return template.format(**parameters)


def get_request_language() -> Language:
    """Return the signed-in member's language, or else the best match of `Accept-Language`."""
    if "member" in g:
        return Language(g.member.language)
    return Language(request.accept_languages.best_match(list(Language), default=Language.TR))
