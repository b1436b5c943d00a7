"""Tells a recipient after an address from a town: "Mill Lane 12, Mrs Okafor".

Only a form of address or a legal form marks a recipient. A bare name counts as a town, because
"Anna Berg" has the same form as "Anna Paulowna".
"""

from doorpath.addresses.normalization import Token, fold_text
from doorpath.addresses.remark_vocabulary import COMPANY_SUFFIXES, RECIPIENT_PREFIXES

_PREFIXES = frozenset(map(fold_text, RECIPIENT_PREFIXES))


def _is_recipient(segment: list[Token]) -> bool:
    if len(segment) < 2 or any(token.is_number for token in segment):
        return False
    # "Chez-le-Bart" is a town.
    is_person = segment[0].word.folded in _PREFIXES and segment[1].separator != "-"
    # Without a separator, the first words of "12 Talheim Acme Ltd" may be the town.
    is_company = segment[0].is_set_apart and segment[-1].word.folded in COMPANY_SUFFIXES
    return is_person or is_company


def remove_recipients(tokens: list[Token]) -> list[Token]:
    """Return `tokens`, which follow an address, without the segments that name a recipient."""
    segments: list[list[Token]] = []
    for token in tokens:
        if token.is_set_apart or not segments:
            segments.append([])
        segments[-1].append(token)
    return [token for segment in segments if not _is_recipient(segment) for token in segment]
