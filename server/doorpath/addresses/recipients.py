"""Tells a recipient after an address from a town: "Mill Lane 12, Anna Berg".

Unknown words count as a town, so that an address elsewhere is never taken for a stored one. They
count as a recipient or a remark only when they have the form of one, and even then not when the
organization has addresses in a town of that name.
"""

from collections.abc import Iterator

from doorpath.addresses.normalization import Token, split_words
from doorpath.addresses.parser import ParsedAddress, has_street_type
from doorpath.addresses.remark_vocabulary import (
    COMPANY_SUFFIXES,
    GIVEN_NAMES,
    PLACE_ENDINGS,
    PLACE_WORDS,
    RECIPIENT_PREFIXES,
    SURNAMES,
)
from doorpath.addresses.vocabulary import DIRECTIONS, OTHER_CITY_WORDS, PARTICLES

MAX_NAME_WORDS = 4
MAX_COUNT_DIGITS = 2


def _fold_words(words: frozenset[str]) -> frozenset[str]:
    return frozenset(word.folded for word in split_words(" ".join(words)))


_PREFIXES = _fold_words(RECIPIENT_PREFIXES)
_GIVEN_NAMES = _fold_words(GIVEN_NAMES)
_SURNAMES = _fold_words(SURNAMES)
_PLACE_WORDS = PLACE_WORDS | OTHER_CITY_WORDS


def _is_person(segment: list[Token]) -> bool:
    """Recognize "Anna Berg", "J. Okafor" and "de Vries", but not "N. Charleston" or "Anna TX"."""
    words = [token.word.folded for token in segment]
    if len(words) > MAX_NAME_WORDS or len(words[-1]) <= 2 or words[-1].endswith(PLACE_ENDINGS):
        return False
    if not _PLACE_WORDS.isdisjoint(words):
        return False
    if words[-1] in _SURNAMES and PARTICLES.issuperset(words[:-1]):
        return True
    if len(words) == 1:
        return False
    is_initial = len(words[0]) == 1 and "." in segment[1].separator and words[0] not in DIRECTIONS
    return is_initial or (words[0] in _GIVEN_NAMES and segment[1].separator == " ")


def _is_quantity(text: str, segment: list[Token]) -> bool:
    """Recognize "4 tyres" by its lower case, in a text that has capitals. "3 Madrid" is a town."""
    count, *nouns = segment
    return (
        len(count.word.folded) <= MAX_COUNT_DIGITS
        and bool(nouns)
        and not any(token.is_number or has_street_type(token.word) for token in nouns)
        and text[nouns[0].start].islower()
        and not text.islower()
    )


def _is_recipient(text: str, segment: list[Token]) -> bool:
    if segment[0].is_number:
        return _is_quantity(text, segment)
    if any(token.is_number for token in segment):
        return False
    has_affix = segment[0].word.folded in _PREFIXES or segment[-1].word.folded in COMPANY_SUFFIXES
    return (has_affix and len(segment) > 1) or _is_person(segment)


def _list_trailing_segments(parsed: ParsedAddress) -> Iterator[list[Token]]:
    """Yield the segments after the address in its most plausible layout."""
    layout = parsed.readings[0].layout
    tokens = parsed.tokens
    segment: list[Token] = []
    for index in range(layout.number_range.stop, len(tokens)):
        is_street = not segment and index in layout.street_range
        follows_street_type = (
            index > layout.street_range.start + 1
            and tokens[index - 1].word.is_street_type
            and not tokens[layout.street_range.start].word.is_street_type
        )
        is_separated = tokens[index].is_set_apart and index != layout.street_range.start
        if is_street and not (is_separated or follows_street_type):
            continue
        if segment and is_separated:
            yield segment
            segment = []
        segment.append(tokens[index])
    if segment:
        yield segment


def find_recipients(parsed: ParsedAddress) -> list[list[Token]]:
    """Return the segments after the address that look like recipients, unless one is a town."""
    if not parsed.readings or not parsed.readings[0].layout.numbers:
        return []
    recipients = []
    for segment in _list_trailing_segments(parsed):
        if _is_recipient(parsed.text, segment):
            recipients.append(segment)
        elif not any(token.is_number for token in segment):
            return []
    return recipients


def remove_recipient(parsed: ParsedAddress, recipient: list[Token]) -> None:
    for reading in parsed.readings:
        if recipient[0] in reading.trailing:
            reading.trailing = [token for token in reading.trailing if token not in recipient]
