"""Recognizes the totals, page numbers and notes that reports print below their rows."""

import re

from doorpath.addresses.importing.errors import RowError
from doorpath.addresses.normalization import Word, split_compound, split_words

# These start a footer whatever follows.
_KEYWORDS = (
    r"(grand |sub-? ?)?totals?|(sum|count|number|end|as) of|rows|records|entries|items|results"
    r"|addresses|stops|(last )?updated|exported|printed|generated|created|copyright|version"
    r"|(page|sheet) \d+|(seite|pagina) \d+ (von|van|di) \d+"
    r"|(gesamt|zwischen)?summe|gesamt(zahl)?|insgesamt|anzahl|zeilen|datensätze|einträge|adressen"
    r"|erstellt|gedruckt|exportiert"
    r"|sous-total|nombre d[e'’]|lignes|adresses|totaal|aantal|yhteensä|totale|totalt"
    r"|razem|итого|всего"
)
# These also start street names, such as "Page Hill", so a footer has no other word.
_AMBIGUOUS_WORDS = (
    r"sum|count|row|record|item|lines|result|buildings|page|sheet|found|seite|pagina|sivu|suma"
)
_FOOTER_PATTERN = re.compile(
    rf"[\W\d]*+(({_AMBIGUOUS_WORDS})[\W\d]+)*"
    rf"(({_KEYWORDS})(?![^\W\d])|({_AMBIGUOUS_WORDS})[\W\d]*$)"
    r"|(source|note|date|stand|quelle) ?:|©",
    re.IGNORECASE,
)
# "Checked: 5", but not "Lindenhof Nr.: 5".
_LABELLED_NUMBER_PATTERN = re.compile(r"[^\d:=]++(?<!\.)[:=][\W\d]*$")
_POSTCODE_PATTERN = re.compile(r".*\d.*,.*\b(\d{5}(-\d{4})?$|\d{4,5} [A-ZÀ-Þ])")


def _list_name_words(text: str) -> list[Word]:
    return [word for word in split_words(text) if not word.folded[:1].isdigit()]


def _is_footer(text: str) -> bool:
    if _FOOTER_PATTERN.match(text):
        words = _list_name_words(text.partition(",")[0])
        is_street = len(words) == 2 and words[1].is_street_type  # "Total Lane 3"
        return not is_street and not _POSTCODE_PATTERN.match(text)
    if _LABELLED_NUMBER_PATTERN.match(text):
        words = _list_name_words(text)
        return not any(
            (word.is_street_type and len(words) > 1) or split_compound(word.canonical)[1]
            for word in words
        )
    return False


def check_not_footer(text: str, field: str) -> None:
    """Refuse "Total: 5" and "Page 1 of 3", and accept "5 Page Street"."""
    if _is_footer(text):
        raise RowError(f"{text!r} is a total or a note, not an address", field)
