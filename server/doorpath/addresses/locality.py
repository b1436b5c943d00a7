"""The locality in typed text, and how it compares with the locality of a record."""

import re
from collections.abc import Iterable, Iterator
from enum import IntEnum
from itertools import accumulate
from typing import NamedTuple

from rapidfuzz.distance import OSA

from doorpath.addresses.address import is_same_postcode
from doorpath.addresses.cities import (
    get_base_name,
    get_city_aliases,
    has_same_qualifier,
    is_same_city,
)
from doorpath.addresses.normalization import (
    Token,
    get_city_word,
    is_abbreviation,
    normalize_postcode,
)
from doorpath.addresses.parser import ALPHANUMERIC_POSTCODE, ParsedAddress, Reading
from doorpath.addresses.recipients import remove_recipients
from doorpath.addresses.vocabulary import CITY_MARKERS

MAX_CITY_WORDS = 5
MIN_TYPO_CITY_LENGTH = 5

_POSTCODE_PATTERN = re.compile(
    rf"\b(?:{ALPHANUMERIC_POSTCODE})\b"
    r"""| \b(?:
        \d{5}-\d{3,4} | \d{4}-\d{3} | \d{2}-\d{3} | \d{3}-\d{4} | \d{3}\ \d{2}
        | \d{4}(?:[a-z]{2} | \ (?-i:[A-Z]{2}) | \ (?!de|la|le|el|st)[a-z]{2}(?=\ |,|$))
        | \d{3,7}
    )\b""",
    re.IGNORECASE | re.VERBOSE,
)
_DISTRICT_PATTERN = re.compile(r"\b[a-z]{1,2}\d[a-z\d]?$", re.IGNORECASE)
_BRITISH_POSTCODE_KEY_PATTERN = re.compile(r"(([a-z]{1,2}\d{1,2})[a-z]?)\d[a-z]{2}")
_CONTRACTION_PATTERN = re.compile(r"[a-z][^aeiouy ]{2,}")
_REGION_CODES = frozenset({"usa", "nsw", "qld"})


class LocalityFit(IntEnum):
    """How a record's locality compares with the typed one, best first."""

    CONFIRMED = 0
    COMPATIBLE = 1
    """One of the two is blank."""
    APPROXIMATE = 2
    """Only one of postcode and city agrees, or the city is misspelled or shortened."""
    DIFFERENT = 3


class TypedLocality(NamedTuple):
    postcode: str | None
    city_tokens: list[Token]
    """The words after the address that can name a city."""
    phrases: frozenset[str]
    """City keys for each run of words around the address."""
    has_leading_city: bool = False
    """True when the words before the address are a city in which records exist."""
    district_key: str = ""
    """The first half of a British postcode, when only that is typed."""

    @property
    def postcode_key(self) -> str:
        return normalize_postcode(self.postcode or "")


EMPTY_LOCALITY = TypedLocality(None, [], frozenset())


def find_postcode(text: str, tokens: list[Token]) -> re.Match[str] | None:
    return _POSTCODE_PATTERN.search(text, tokens[0].start, tokens[-1].end) if tokens else None


def _find_district_key(text: str, tokens: list[Token]) -> str:
    match = _DISTRICT_PATTERN.search(text, tokens[0].start, tokens[-1].end) if tokens else None
    return match[0].lower() if match else ""


def _list_segments(tokens: list[Token]) -> Iterator[list[str]]:
    """Yield the first words of each segment. A gap in `tokens` also starts one."""
    for start, first in enumerate(tokens):
        is_adjacent = start > 0 and "," not in first.separator and " - " not in first.separator
        if is_adjacent and first.start - tokens[start - 1].end == len(first.separator):
            continue
        words = [get_city_word(first)]
        for token in tokens[start + 1 : start + MAX_CITY_WORDS]:
            if "," in token.separator:
                break
            words.append(get_city_word(token))
        yield words


def _list_phrases(tokens: list[Token]) -> set[str]:
    """Return the runs of words that start a segment: "York" is no phrase of "New York"."""
    phrases: set[str] = set()
    for words in _list_segments(tokens):
        runs = list(accumulate(words, "{} {}".format))
        phrases.update(runs, get_city_aliases(runs[-1]))
    return phrases


def _list_city_lookups(tokens: list[Token]) -> set[str]:
    """Return the arguments of `fetch_known_cities` that tell whether `tokens` name a city."""
    base_names = (get_base_name(" ".join(words)) for words in _list_segments(tokens))
    return _list_phrases(tokens) | {f"{name} " for name in base_names if name}


def _select_words(tokens: list[Token], postcode: re.Match[str] | None) -> list[Token]:
    start, end = postcode.span() if postcode else (0, 0)
    return [
        token
        for token in tokens
        if not (token.is_number or start <= token.start < end or token.word.folded in CITY_MARKERS)
    ]


def _is_region_code(text: str, token: Token) -> bool:
    """Return True for "NY", "ny" and a single letter, and False for the towns "Ås" and "北京"."""
    source = text[token.start : token.end]
    if len(source) == 2:
        return source.isupper() or source.islower()
    return len(source) == 1 or token.word.folded in _REGION_CODES


def list_leading_city_lookups(addresses: Iterable[ParsedAddress]) -> set[str]:
    """Return the arguments of `fetch_known_cities` for the words before each address."""
    lookups: set[str] = set()
    for parsed in addresses:
        if parsed.readings and (leading := parsed.readings[0].leading):
            lookups |= _list_city_lookups(_select_words(leading, None))
    return lookups


def read_locality(
    parsed: ParsedAddress, reading: Reading, known_cities: frozenset[str] = frozenset()
) -> TypedLocality:
    if not reading.leading and not reading.trailing:
        return EMPTY_LOCALITY
    postcode = find_postcode(parsed.text, reading.trailing) or find_postcode(
        parsed.text, reading.leading
    )
    trailing = _select_words(remove_recipients(reading.trailing), postcode)
    leading = _select_words(reading.leading, postcode)
    has_city = not all(_is_region_code(parsed.text, token) for token in trailing)
    return TypedLocality(
        postcode=postcode[0] if postcode else None,
        city_tokens=trailing if has_city else [],
        # Next to a trailing city, leading words such as "Berlin Bakery" are a company.
        phrases=frozenset(_list_phrases(trailing if has_city else leading + trailing)),
        has_leading_city=(
            bool(known_cities)
            and not has_city
            and not known_cities.isdisjoint(_list_city_lookups(leading))
        ),
        district_key="" if postcode else _find_district_key(parsed.text, reading.trailing),
    )


def is_city_named(locality: TypedLocality, city_key: str) -> bool:
    """Return whether a segment is `city_key`, a short form of it, or it and a region."""
    compact_key = city_key.replace(" ", "")
    for phrase in locality.phrases:
        extensions = [other for other in locality.phrases if other.startswith(f"{phrase} ")]
        if phrase.replace(" ", "") == compact_key or has_same_qualifier(phrase, city_key):
            if all(is_same_city(phrase, extension) for extension in extensions):
                return True
        elif not extensions and is_same_city(phrase, city_key):
            return True
    return False


def _is_city_similar(locality: TypedLocality, city_key: str) -> bool:
    typed_key = " ".join(map(get_city_word, locality.city_tokens))
    if _CONTRACTION_PATTERN.fullmatch(typed_key) and is_abbreviation(typed_key, city_key):
        return True
    return city_key.startswith(typed_key) or any(
        len(phrase) >= MIN_TYPO_CITY_LENGTH and OSA.distance(phrase, city_key, score_cutoff=1) <= 1
        for phrase in locality.phrases
    )


def _is_postcode_named(locality: TypedLocality, postcode_key: str) -> bool | None:
    """Return None when the text and the record have no postcodes to compare."""
    if locality.postcode and postcode_key:
        # A spreadsheet drops leading zeros when it saves a CSV file.
        is_unpadded = locality.postcode_key.lstrip("0") == postcode_key.lstrip("0")
        return is_unpadded or is_same_postcode(locality.postcode_key, postcode_key)
    if locality.district_key and (match := _BRITISH_POSTCODE_KEY_PATTERN.fullmatch(postcode_key)):
        return locality.district_key in match.groups()
    return None


def compare_locality(locality: TypedLocality, postcode_key: str, city_key: str) -> LocalityFit:
    fits = set()
    if (is_named := _is_postcode_named(locality, postcode_key)) is not None:
        fits.add(LocalityFit.CONFIRMED if is_named else LocalityFit.DIFFERENT)
    if city_key and is_city_named(locality, city_key):
        fits.add(LocalityFit.CONFIRMED)
    elif city_key and locality.city_tokens:
        is_similar = _is_city_similar(locality, city_key)
        fits.add(LocalityFit.APPROXIMATE if is_similar else LocalityFit.DIFFERENT)
    elif city_key and locality.has_leading_city:
        fits.add(LocalityFit.DIFFERENT)
    if len(fits) > 1:
        return LocalityFit.APPROXIMATE
    return fits.pop() if fits else LocalityFit.COMPATIBLE
