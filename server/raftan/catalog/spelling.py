"""Corrects words that begin no word of any product name."""

from collections.abc import Iterable
from string import ascii_lowercase

from sqlalchemy import bindparam, func, select

from raftan.database import session

# A shorter word is one edit away from too many others. The maximums bound the index probes.
MIN_WORD_LENGTH = 4
MAX_WORD_LENGTH = 24
MAX_MISSPELLED_WORD_COUNT = 3

PREFIX_QUERY = select(func.filter_word_prefixes(func.string_to_array(bindparam("prefixes"), " ")))


def filter_word_prefixes(prefixes: Iterable[str]) -> list[str]:
    return list(session.scalars(PREFIX_QUERY, {"prefixes": " ".join(prefixes)}).one())


def list_single_edits(word: str) -> set[str]:
    """Return the strings one deletion, transposition, substitution or insertion from `word`."""
    edits = set()
    for index in range(len(word)):
        head, tail = word[:index], word[index:]
        edits.add(head + tail[1:])
        edits.add(head + tail[1:2] + tail[0] + tail[2:])
        for letter in ascii_lowercase:
            edits.add(head + letter + tail[1:])
            edits.add(head + letter + tail)
    return edits


def is_correctable(word: str) -> bool:
    return word.isalpha() and MIN_WORD_LENGTH <= len(word) <= MAX_WORD_LENGTH


def correct_words(words: list[str]) -> list[list[str]] | None:
    """Return the spellings to search for each of `words`, or None if correction cannot help."""
    misspelled_words = set(words).difference(filter_word_prefixes(words))
    if not 0 < len(misspelled_words) <= MAX_MISSPELLED_WORD_COUNT:
        return None
    if not all(map(is_correctable, misspelled_words)):
        return None

    edits = {word: list_single_edits(word) for word in misspelled_words}
    known_edits = set(filter_word_prefixes(set().union(*edits.values())))
    spellings = [sorted(edits[word] & known_edits) if word in edits else [word] for word in words]
    return spellings if all(spellings) else None
