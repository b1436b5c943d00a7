"""Numbers written as words. Street keys are derived from these lists, as from `vocabulary.py`.

A word is left out when it is more often a name, as "Otto" is. So are the cardinals of languages
that join them to the next word, as in "Driekoningenstraat".
"""

from doorpath.addresses.vocabulary import parse_groups, parse_words

CARDINALS = parse_groups(
    """
    1 one | 2 two deux dos dois due ii | 3 three trois tres iii | 4 four quatre cuatro quattro iv
    | 5 five cinq cinco cinque | 6 six seis vi | 7 seven sept siete sete sette vii
    | 8 eight huit ocho oito viii | 9 nine neuf nueve nove ix | 10 ten dix diez dez dieci
    | 11 eleven onze once undici xi | 12 twelve douze doce doze dodici xii
    | 13 thirteen treize trece treze xiii | 14 fourteen quatorze catorce xiv
    | 15 fifteen quinze quince xv | 16 sixteen seize dieciséis xvi | 17 seventeen diecisiete xvii
    | 18 eighteen dieciocho xviii | 19 nineteen diecinueve xix | 20 twenty vingt veinte venti xx
    | 21 xxi | 22 xxii | 23 xxiii | 24 ventiquattro xxiv | 25 veinticinco venticinque xxv
    | 30 thirty trente treinta | 40 forty | 50 fifty | 60 sixty | 70 seventy | 80 eighty
    | 90 ninety | 100 hundred
    """
)

ORDINALS = parse_groups(
    """
    1 first premier première eerste erste erster primero primera primeiro primeira primo
      pierwszego första første первая первый
    | 2 second deuxième tweede zweite zweiter segundo segunda вторая второй
    | 3 third troisième derde dritte dritter tercero tercera terceira trzeciego tredje третья третий
    | 4 fourth quatrième vierde vierte vierter cuarto cuarta quarta fjärde четвертая четвертый
    | 5 fifth cinquième vijfde fünfte quinto quinta пятая пятый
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
