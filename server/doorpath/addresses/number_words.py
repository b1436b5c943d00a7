"""Numbers written as words. Street keys are derived from these lists, as from `vocabulary.py`.

A word is left out when it is more often a name, as "Otto" is. So are the cardinals of languages
that join them to the next word, as in "Driekoningenstraat".
"""

from doorpath.addresses.vocabulary import parse_groups, parse_words

CARDINALS = parse_groups(
    """
    1 one | 2 two ii | 3 three iii | 4 four iv | 5 five | 6 six vi | 7 seven vii | 8 eight viii
    | 9 nine ix | 10 ten | 11 eleven xi | 12 twelve xii | 13 thirteen xiii | 14 fourteen xiv
    | 15 fifteen xv | 16 sixteen xvi | 17 seventeen xvii | 18 eighteen xviii | 19 nineteen xix
    | 20 twenty xx | 21 xxi | 22 xxii | 23 xxiii | 24 xxiv | 25 xxv | 30 thirty | 40 forty
    | 50 fifty | 60 sixty | 70 seventy | 80 eighty | 90 ninety | 100 hundred
    """
)

# Words that are a number only after a street type: "Calle Quince" is "Calle 15", but
# "Quince Street" is not "15th Street". "Dos" is left out, since it is a Portuguese particle.
NUMBERS_AFTER_STREET_TYPE = parse_groups(
    """
    1 premier primo primero | 2 deux dois due segundo | 3 trois tres tercero
    | 4 quatre cuatro quattro cuarto | 5 cinq cinco cinque quinto quinta | 6 seis
    | 7 sept siete sete sette | 8 huit ocho oito | 9 neuf nueve nove | 10 dix diez dez dieci
    | 11 onze once undici | 12 douze doce doze dodici | 13 treize trece treze | 14 quatorze catorce
    | 15 quinze quince | 16 seize dieciséis | 17 diecisiete | 18 dieciocho | 19 diecinueve
    | 20 vingt veinte venti | 24 ventiquattro | 25 veinticinco venticinque | 30 trente treinta
    """
)

ORDINALS = parse_groups(
    """
    1 first première eerste erste erster primera primeiro primeira
      pierwszego första første первая первый
    | 2 second deuxième tweede zweite zweiter segunda вторая второй
    | 3 third troisième derde dritte dritter tercera terceira trzeciego tredje третья третий
    | 4 fourth quatrième vierde vierte vierter cuarta quarta fjärde четвертая четвертый
    | 5 fifth cinquième vijfde fünfte пятая пятый
    | 6 sixth sixième zesde sechste sexta шестая шестой
    | 7 seventh septième zevende séptima седьмая седьмой
    | 8 eighth huitième achtste octava восьмая восьмой
    | 9 ninth neuvième negende novena девятая девятый | 10 tenth dixième tiende décima десятая
    | 11 eleventh jedenastego | 12 twelfth | 13 thirteenth | 14 fourteenth | 15 fifteenth
    | 16 sixteenth | 17 seventeenth | 18 eighteenth | 19 nineteenth | 20 twentieth | 30 thirtieth
    | 40 fortieth | 50 fiftieth | 60 sixtieth | 70 seventieth | 80 eightieth | 90 ninetieth
    | 100 hundredth
    """
)

# Endings that make digits an ordinal in a street name, as in "2e Daalsedijk". Elsewhere the same
# letters are the suffix of a house number or part of a postcode.
ORDINAL_ENDINGS = parse_words("e de ste te re nde ra da ro do ta to va vo go")

# Words that stand for a house number, as in "One Broadway".
HOUSE_NUMBER_WORDS = parse_words("one two three four five six seven eight nine ten eleven twelve")


def combine_numbers(first: int, second: int) -> int | None:
    """Return the value of two number words in a row, or None when they are separate numbers."""
    if second == 100:
        return first * 100 if first < 10 else None
    is_tens_and_ones = first % 10 == 0 and second < 10
    is_hundreds_and_rest = first % 100 == 0 and second < 100
    return first + second if is_tens_and_ones or is_hundreds_and_rest else None
