"""Tokenization, and the keys under which equivalent spellings of an address compare equal."""

import re
import unicodedata
from collections.abc import Iterable
from functools import lru_cache
from typing import NamedTuple

from anyascii import anyascii

from doorpath.addresses.vocabulary import (
    ABBREVIATIONS,
    COMPOUND_ENDINGS,
    NUMBER_CLASSIFIERS,
    NUMBER_MARKERS,
    NUMBER_SUFFIXES,
    OPTIONAL_STREET_TYPES,
    PARTICLES,
    STREET_TYPES,
)

CACHE_SIZE = 8192
# Transliteration can multiply the length of a text, and a B-tree entry has a size limit.
MAX_KEY_LENGTH = 200

# `\w` excludes combining marks, which are part of a word in South and Southeast Asian scripts.
_MARK = r"[\u0300-\u036f\u0900-\u0963\u0970-\u0edf\u102b-\u103e\u17b6-\u17d3]"
_LETTER = rf"(?:[^\W\d_]|(?!\d){_MARK})"
_ORDINAL = rf"\d+(?:st|nd|rd|th|er|[eè]re|[eè]me|-?(?:й|я|ая|ый|го)|-ya?)(?!{_LETTER})"
_TOKEN_PATTERN = re.compile(rf"{_ORDINAL}|\d+|{_LETTER}+", re.IGNORECASE)
_DIACRITIC_PATTERN = re.compile(r"[\u0300-\u036f]")
_UMLAUT_DIGRAPH_PATTERN = re.compile(r"(?<=[aou])e+")
_NON_ALPHANUMERIC_PATTERN = re.compile(r"[^a-z0-9]")
_DIGITS_PATTERN = re.compile(r"\d+")
_BASE_NUMBER_PATTERN = re.compile(r"\D*\d+")
_CHARACTER_REPLACEMENTS = str.maketrans(
    {"½": " 1/2", "⁄": "/", "º": "°", "№": "No ", "、": ",", "،": ","}
    | dict.fromkeys("‐‑‒–—−", "-")
    | dict.fromkeys(map(chr, [*range(0x20), 0x7F]), " ")
    | dict.fromkeys("\u00ad\u200b\u200e\u200f\u202a\u202c\ufeff")
)

SPELLINGS = STREET_TYPES | ABBREVIATIONS
_CANONICAL_ENDINGS = {
    ending: canonical for canonical, endings in COMPOUND_ENDINGS.items() for ending in endings
}
_ENDING_PATTERN = re.compile(rf"(.{{2,}}?)({'|'.join(_CANONICAL_ENDINGS)})")


class Word(NamedTuple):
    """A word in the two forms that are compared."""

    folded: str
    """Lower case without diacritics, in its own script. Typos are counted on this form."""
    canonical: str
    """ASCII with abbreviations unified. Keys are built from this form."""

    @property
    def is_street_type(self) -> bool:
        return self.canonical in STREET_TYPES

    @property
    def is_generic(self) -> bool:
        return self.canonical in STREET_TYPES or self.folded in PARTICLES


class Token(NamedTuple):
    """A run of letters or of digits, with its offsets and the separator that precedes it."""

    word: Word
    separator: str
    start: int
    end: int
    is_number: bool


def clean_text(text: str) -> str:
    """Return `text` on one line, without control characters or compatibility forms."""
    if len(lines := text.splitlines()) > 1:
        text = ", ".join(filter(None, (line.strip(" \t,") for line in lines)))
    text = text.translate(_CHARACTER_REPLACEMENTS)
    return " ".join(unicodedata.normalize("NFKC", text).split())


def _fold_text(text: str) -> str:
    decomposed = unicodedata.normalize("NFD", text.lower())
    return unicodedata.normalize("NFC", _DIACRITIC_PATTERN.sub("", decomposed))


def _transliterate_text(text: str) -> str:
    return _NON_ALPHANUMERIC_PATTERN.sub("", anyascii(text).lower())


def _index_spellings(groups: dict[str, tuple[str, ...]]) -> dict[str, str]:
    return {
        _fold_text(spelling): canonical
        for canonical, spellings in groups.items()
        for spelling in spellings
    }


_CANONICAL_WORDS = _index_spellings(SPELLINGS)
CANONICAL_NUMBER_SUFFIXES = _index_spellings(NUMBER_SUFFIXES)


def split_compound(word: str) -> tuple[str, str]:
    """Return the stem of `word` and the canonical street type that ends it, or ""."""
    match = _ENDING_PATTERN.fullmatch(word)
    return (match[1], _CANONICAL_ENDINGS[match[2]]) if match else (word, "")


@lru_cache(maxsize=CACHE_SIZE)
def normalize_word(text: str) -> Word:
    folded = _fold_text(text)
    if digits := _DIGITS_PATTERN.match(folded):
        return Word(folded, _transliterate_text(digits[0]).lstrip("0") or "0")
    if canonical := _CANONICAL_WORDS.get(folded):
        return Word(folded, canonical)
    stem, street_type = split_compound(_transliterate_text(text))
    # "Müller" is typed as "Muller" and as "Mueller".
    return Word(folded, _UMLAUT_DIGRAPH_PATTERN.sub("", stem) + street_type)


def tokenize_text(text: str) -> list[Token]:
    """Split the result of `clean_text` into tokens."""
    tokens = []
    previous_end = 0
    for match in _TOKEN_PATTERN.finditer(text):
        start, end = match.span()
        value = match[0]
        separator = text[previous_end:start]
        tokens.append(Token(normalize_word(value), separator, start, end, value.isdecimal()))
        previous_end = end
    return tokens


@lru_cache(maxsize=CACHE_SIZE)
def split_words(text: str) -> tuple[Word, ...]:
    return tuple(token.word for token in tokenize_text(clean_text(text)))


def build_name_key(words: Iterable[Word]) -> str:
    """Join `words` without spaces, so that joined and split compound names compare equal."""
    key = ""
    for _, canonical in words:
        if canonical not in OPTIONAL_STREET_TYPES:
            key += f"-{canonical}" if key[-1:].isdigit() and canonical[:1].isdigit() else canonical
    return key[:MAX_KEY_LENGTH]


def build_number_key(tokens: Iterable[Token]) -> str:
    """Join the parts of a house number: "83A" gives "83 a", and "1 - 3" gives "1-3".

    Every separator sorts before "0", so all keys with one base number form one index range.
    """
    key = ""
    for token in tokens:
        if token.word.folded in (NUMBER_CLASSIFIERS if key else NUMBER_MARKERS):
            continue
        if token.is_number and key[-1:].isdigit():
            is_list = "," in token.separator or ";" in token.separator
            key += "/" if "/" in token.separator else "," if is_list else "-"
        elif key:
            key += " "
        key += CANONICAL_NUMBER_SUFFIXES.get(token.word.folded) or token.word.canonical
    return key[:MAX_KEY_LENGTH]


def get_base_number(number_key: str) -> str:
    """Return `number_key` up to the end of its first run of digits."""
    match = _BASE_NUMBER_PATTERN.match(number_key)
    return match[0] if match else number_key


@lru_cache(maxsize=CACHE_SIZE)
def normalize_street(street: str) -> str:
    return build_name_key(split_words(street))


@lru_cache(maxsize=CACHE_SIZE)
def normalize_house_number(house_number: str) -> str:
    return build_number_key(tokenize_text(clean_text(house_number)))


@lru_cache(maxsize=CACHE_SIZE)
def normalize_city(city: str) -> str:
    """Return the canonical words of `city`, separated by spaces."""
    return " ".join(word.canonical for word in split_words(city))[:MAX_KEY_LENGTH]


@lru_cache(maxsize=CACHE_SIZE)
def normalize_postcode(postcode: str) -> str:
    return _transliterate_text(postcode)[:MAX_KEY_LENGTH]
