"""Tokenization, and the keys under which equivalent spellings of an address compare equal."""

import re
import unicodedata
from collections.abc import Iterable, Sequence
from functools import lru_cache
from typing import NamedTuple

from anyascii import anyascii
from rapidfuzz.distance import LCSseq

from doorpath.addresses.number_words import (
    CARDINALS,
    HOUSE_NUMBER_WORDS,
    NUMBERS_AFTER_STREET_TYPE,
    ORDINAL_ENDINGS,
    ORDINALS,
    combine_numbers,
)
from doorpath.addresses.vocabulary import (
    ABBREVIATIONS,
    COMPOUND_ENDINGS,
    DIRECTIONS,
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
MAX_ORDINAL_DIGITS = 2

SPELLINGS = STREET_TYPES | ABBREVIATIONS


def join_alternatives(words: Iterable[str]) -> str:
    """Return a regular expression for any of `words`, which prefers the longest."""
    return "|".join(map(re.escape, sorted(words, key=lambda word: (-len(word), word))))


FIRST_NUMBER_PATTERN = re.compile(
    rf"\d|(?:^|, )(?:{join_alternatives(HOUSE_NUMBER_WORDS)})(?= )", re.IGNORECASE
)

# `\w` excludes combining marks, which are part of a word in South and Southeast Asian scripts.
_MARK = r"[\u0300-\u036f\u0900-\u0963\u0970-\u0edf\u102b-\u103e\u17b6-\u17d3]"
_LETTER = rf"(?:[^\W\d_]|(?!\d){_MARK})"
_ORDINAL = rf"\d+(?:st|nd|rd|th|er|[eè]re|[eè]me|-?(?:й|я|ая|ый|го)|-ya?)(?!{_LETTER})"
_PUNCTUATED_TYPES = [
    word for words in STREET_TYPES.values() for word in words if not word.isalpha()
]
# "P.zza" ends like any word. "C/" needs a word after it, unlike "c/o" and the number "12c/d".
_PUNCTUATED_TYPE = (
    rf"(?=\w\w?[^\w ])(?:{join_alternatives(_PUNCTUATED_TYPES)})"
    rf"(?:(?<=\w)(?!\w)|(?<!\w)(?= ?{_LETTER}{{2}}))"
)
_TOKEN_PATTERN = re.compile(
    rf"{_ORDINAL}|\d+|{_PUNCTUATED_TYPE}|(?:[^\W\d_]+|(?!\d){_MARK})+", re.IGNORECASE
)
_DIACRITIC_PATTERN = re.compile(r"[\u0300-\u036f]")
_UMLAUT_DIGRAPH_PATTERN = re.compile(r"(?<=[aou])e+")
_NON_ALPHANUMERIC_PATTERN = re.compile(r"[^a-z0-9]")
_BREAK_PATTERN = re.compile(r"[,()]|: | - ")
_DIGITS_PATTERN = re.compile(r"\d+")
_BASE_NUMBER_PATTERN = re.compile(r"\D*\d+")
_CHARACTER_REPLACEMENTS = str.maketrans(
    {"½": " 1/2", "⁄": "/", "º": "°", "№": "No ", "、": ",", "،": ","}
    | dict.fromkeys("‐‑‒–—−", "-")
    | dict.fromkeys(map(chr, [*range(0x20), 0x7F]), " ")
    | dict.fromkeys("\u00ad\u200b\u200e\u200f\u202a\u202c\ufeff")
)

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

    @property
    def is_set_apart(self) -> bool:
        """Whether a comma, bracket, colon or dash precedes the token."""
        return self.separator != " " and bool(_BREAK_PATTERN.search(self.separator))


def clean_text(text: str) -> str:
    """Return `text` on one line, without control characters or compatibility forms."""
    if text.isascii() and text.isprintable():
        return " ".join(text.split())
    if len(lines := text.splitlines()) > 1:
        text = ", ".join(filter(None, (line.strip(" \t,") for line in lines)))
    text = text.translate(_CHARACTER_REPLACEMENTS)
    return " ".join(unicodedata.normalize("NFKC", text).split())


def fold_text(text: str) -> str:
    """Return `text` in lower case and without diacritics."""
    if text.isascii():
        return text.lower()
    decomposed = unicodedata.normalize("NFD", text.lower())
    return unicodedata.normalize("NFC", _DIACRITIC_PATTERN.sub("", decomposed))


def _transliterate_text(text: str) -> str:
    if text.isascii() and text.isalnum():
        return text.lower()
    return _NON_ALPHANUMERIC_PATTERN.sub("", anyascii(text).lower())


def _index_spellings(groups: dict[str, tuple[str, ...]]) -> dict[str, str]:
    return {
        fold_text(spelling): canonical
        for canonical, spellings in groups.items()
        for spelling in spellings
    }


_CANONICAL_WORDS = (
    _index_spellings(SPELLINGS) | _index_spellings(CARDINALS) | _index_spellings(ORDINALS)
)
_NUMBERS_AFTER_STREET_TYPE = _index_spellings(NUMBERS_AFTER_STREET_TYPE)
CANONICAL_NUMBER_SUFFIXES = _index_spellings(NUMBER_SUFFIXES)


def split_compound(word: str) -> tuple[str, str]:
    """Return the stem of `word` and the canonical street type that ends it, or ""."""
    match = _ENDING_PATTERN.fullmatch(word)
    return (match[1], _CANONICAL_ENDINGS[match[2]]) if match else (word, "")


@lru_cache(maxsize=CACHE_SIZE)
def normalize_word(text: str) -> Word:
    folded = fold_text(text)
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
        word = normalize_word(value)
        if word.folded:  # A diacritic without a letter is no word.
            tokens.append(Token(word, text[previous_end:start], start, end, value.isdecimal()))
            previous_end = end
    return tokens


def starts_ordinal(tokens: Sequence[Token], index: int) -> bool:
    """Return whether `tokens[index]` is the "2" of "2e Daalsedijk" or the "3" of "3-go Maja"."""
    return (
        index + 2 < len(tokens)
        and tokens[index].is_number
        and len(tokens[index].word.folded) <= MAX_ORDINAL_DIGITS
        and tokens[index + 1].word.folded in ORDINAL_ENDINGS
        and tokens[index + 1].separator in ("", "-")
        and not tokens[index + 2].is_number
        and "," not in tokens[index + 2].separator
    )


def list_name_words(tokens: Sequence[Token]) -> tuple[Word, ...]:
    """Return the words of a name. A number such as "2e" or "Forty-Second" becomes one word."""
    words: list[Word] = []
    for index, token in enumerate(tokens):
        word = token.word
        if word.folded in _NUMBERS_AFTER_STREET_TYPE and words and words[0].is_street_type:
            word = Word(word.folded, _NUMBERS_AFTER_STREET_TYPE[word.folded])
        if words and words[-1].canonical.isdigit():
            previous = words[-1]
            value = None
            if starts_ordinal(tokens, index - 1):
                value = int(previous.canonical)
            elif word.canonical.isdigit() and (previous.folded + word.folded).isalpha():
                value = combine_numbers(int(previous.canonical), int(word.canonical))
            if value is not None:
                word = Word(words.pop().folded + word.folded, str(value))
        words.append(word)
    return tuple(words)


@lru_cache(maxsize=CACHE_SIZE)
def split_words(text: str) -> tuple[Word, ...]:
    return list_name_words(tokenize_text(clean_text(text)))


def is_abbreviation(short: str, full: str) -> bool:
    """Return whether `short` is the first letter of `full` and some others, in their order."""
    return (
        bool(short)
        and short[0] == full[:1]
        and len(full) - len(short) >= min(len(short), 2)
        and not full[0].isdigit()
        and LCSseq.similarity(short, full) == len(short)
    )


def _is_named_by_direction(words: Sequence[Word]) -> bool:
    """Return True for "East Street" and "N Street NW", and False for "E St Paul Street"."""
    return (
        len(words) > 1
        and words[0].canonical in DIRECTIONS
        and words[1].is_street_type
        and all(word.canonical in DIRECTIONS for word in words[2:])
    )


def build_name_key(words: Sequence[Word]) -> str:
    """Join `words` without spaces, so that joined and split compound names compare equal."""
    key = ""
    if _is_named_by_direction(words):  # "E Street" is not "East Street".
        key, words = words[0].folded, words[1:]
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
        # The floor in "20 II" is also written "20-2".
        if token.word.canonical.isdigit() and key[-1:].isdigit():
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


def get_city_word(token: Token) -> str:
    """Return the form of `token` in a city key. "R" in "Ludwigshafen a.R." is not "Rue"."""
    folded, canonical = token.word
    return folded if len(folded) == 1 and folded.isascii() else canonical


@lru_cache(maxsize=CACHE_SIZE)
def normalize_city(city: str) -> str:
    """Return the canonical words of `city`, separated by spaces."""
    return " ".join(map(get_city_word, tokenize_text(clean_text(city))))[:MAX_KEY_LENGTH]


@lru_cache(maxsize=CACHE_SIZE)
def normalize_postcode(postcode: str) -> str:
    return _transliterate_text(postcode)[:MAX_KEY_LENGTH]
