"""Word lists for address parsing. Entries are lower case.

Street keys and search terms are derived from these lists and stored, so a change to
`STREET_TYPES`, `ABBREVIATIONS`, `COMPOUND_ENDINGS`, `PARTICLES` or `TITLES` needs a data
migration.
"""


def parse_groups(text: str) -> dict[str, tuple[str, ...]]:
    """Map the first word of each `|`-separated group to all words of that group."""
    groups = (tuple(group.split()) for group in text.split("|"))
    return {group[0]: group for group in groups}


def parse_words(text: str) -> frozenset[str]:
    return frozenset(text.split())


# Each group lists equivalent spellings, canonical spelling first. An abbreviation with
# several meanings ("st", "dr") joins them in one group.
STREET_TYPES = parse_groups(
    """
    st street saint sankt sint s:t | str straße strasse straat strada stræde
    | av avenue ave avenida avda avinguda avn | rd road | dr drive doctor doktor docteur dokter
    | bd boulevard blvd bld bvd boul bulevar bulwar | ln lane laan | ct court crt | cir circle
    | pl place platz plac plein plads plass | plz plaza pza | sq square | ter terrace terr tce
    | hwy highway | pkwy parkway pky | expy expressway | fwy freeway | tpke turnpike | trl trail
    | cres crescent | cl close calle c/ | gdns gardens | grv grove | aly alley | pde parade
    | xing crossing | cv cove | way wy | loop | row | mews | walk | hts heights
    | rue r | rte route | ch chemin chem | imp impasse | al allee aleja aleje alameda | quai
    | crs cours | psge passage | fbg faubourg | weg | gasse | ring | damm | ufer | kade | gracht
    | dreef | via | vle viale v.le | pzza piazza p.zza p.za | cso corso c.so | rua
    | tv travessa trav | praca | carrer | ctra carretera | pso paseo p°
    | katu | tie | kuja | gatan | vagen | gata | gate gt | veien
    | vej | gade | utca | iela | os osiedle | ul ulica ulitsa улица ул вулиця вул
    | prosp prospekt проспект просп пр пр-т пр-кт | per pereulok переулок пер
    | bul bulvar бульвар бул б-р
    | nab naberezhnaya набережная наб | sh shosse шоссе ш | proezd проезд пр-д
    | ploshchad площадь пл | odos οδος
    """
)

DIRECTIONS = parse_groups(
    """
    n north | s south | e east | w west | ne northeast | nw northwest | se southeast
    | sw southwest
    """
)

ABBREVIATIONS = DIRECTIONS | parse_groups(
    """
    ste sainte | mt mount | ft fort | prof professor professeur profesor | gen general generaal gal
    | burg burgemeester | bgm bürgermeister | wr wiener | rev reverend
    | pres president | mal marechal | jr junior | sw southwest swietego
    | ak akademika академика ак
    """
)

# Canonical words that accompany the name of a person.
TITLES = parse_words("prof gen burg bgm pres mal rev jr ak")

# Canonical street types that are also written as the end of a compound word.
COMPOUND_ENDINGS = {
    "str": ("straße", "strasse", "straat", "str"),
    "pl": ("platz", "plein", "plads", "plass", "pl"),
    "ln": ("laan", "ln"),
    "al": ("allee",),
}

# Compound endings without an abbreviation. They only help to tell a street from other text.
UNABBREVIATED_ENDINGS = tuple(
    parse_words(
        "weg gasse ring damm ufer kade gracht dreef katu tie kuja gatan vagen veien vej gade"
    )
)

# Canonical street types that mean plain "street" and are left out as often as written.
OPTIONAL_STREET_TYPES = parse_words("ul odos")

# Canonical street types that are written before or after the name.
MOVABLE_STREET_TYPES = parse_words("prosp per bul nab sh proezd ploshchad")

PARTICLES = parse_words(
    "the of de du des la le les l d del della dei di da do dos das el los las "
    "van von der den het am an im in auf zum zur"
)

LEGAL_FORMS = parse_words(
    "gmbh ag kg ug ltd limited llc llp inc corp plc bv nv oy oyj ab aps sa sarl sas srl spa ooo"
)

# Words that introduce a house number and are not part of it.
NUMBER_MARKERS = parse_words("no nr nro num д дом буд")

# Words that follow a house number and are not part of it.
NUMBER_CLASSIFIERS = parse_words("号 號 번지")

# Words that continue a house number, besides single letters.
NUMBER_SUFFIXES = parse_groups(
    """
    bis | ter | quater | rear | front | hs huis | bs | bg | k к корп корпус korp
    | s с стр строение str | lit лит литера
    """
)

# Floors that are part of a house number, as in Amsterdam's "20 II".
ROMAN_FLOORS = parse_words("ii iii iv")

# Suffixes that a comma may separate from the house number, as in "д. 1, к. 2".
BLOCK_SUFFIXES = parse_words("к корп корпус стр строение лит литера")

# Unit keywords that no street name contains, so they may also precede the address.
UNIT_KEYWORDS = parse_words(
    "apt apartment appt appartement apto apartamento unit flat suite shop wohnung whg кв квартира"
)

# Unit keywords that are also ordinary words, so they count only after a number.
TRAILING_UNIT_KEYWORDS = parse_words(
    "ste app ap top tür tuer stiege as asunto m lok mieszkanie bte bus boîte boite lgh int "
    "interno room rm door porte puerta entrance eingang aufgang rappu porras esc escalier "
    "bldg building bât bat bâtiment batiment lot bloco bloque bajo оф офис подъезд"
)

FLOOR_KEYWORDS = parse_words(
    "floor floors fl level og stock etage étage krs kerros piso piano piętro verdieping andar "
    "tr этаж эт"
)

# Words that give the side of a floor, as in "3. OG links".
FLOOR_SIDES = parse_words("left right links rechts mitte gauche droite izq izda dcha esq dto")

POST_BOX_NAMES = parse_words("pobox box postfach postbus postboks bp apartado")

# Words that turn a city's name into another city's, as in "Miami Beach".
OTHER_CITY_WORDS = parse_words(
    "city beach heights hills park springs falls lake lakes gardens grove shores township "
    "junction village valley ridge point center centre town harbor harbour bay creek river island"
)

# Names with one of those words that still mean the same city.
LONG_CITY_NAMES = ("New York City", "Mexico City", "Quebec City")

# Words that start a city's name and do not identify it alone.
CITY_PREFIXES = parse_words(
    "bad san santa santo são saint sainte new fort port mount lake villa puerto la le les el los "
    "las den de north south east west"
)

# Words and initials that join a city's name to its qualifier, as in "Krems an der Donau".
CITY_CONNECTORS = parse_words(
    "am an im in bei ob vor auf der den dem aan op de sur en la le les on upon under the nell nel "
    "sul del na nad на a b d i n o s u v"
)

# Words before a city's name that are not part of it.
CITY_MARKERS = parse_words("г гор город")

# Names of one city that no rule derives from each other.
CITY_ALIASES = (
    ("'s-Gravenhage", "Den Haag", "The Hague"),
    ("'s-Hertogenbosch", "Den Bosch"),
    ("Amsterdam", "A'dam"),
    ("Rotterdam", "R'dam"),
    ("Bruxelles", "Brussel", "Brussels", "Bxl"),
    ("Antwerpen", "Anvers", "Antwerp"),
    ("Gent", "Gand", "Ghent"),
    ("Liège", "Luik"),
    ("Frankfurt am Main", "Ffm"),
    ("München", "Munich"),
    ("Köln", "Cologne"),
    ("Nürnberg", "Nuremberg"),
    ("Wien", "Vienna"),
    ("Genève", "Geneva", "Genf"),
    ("Roma", "Rome"),
    ("Milano", "Milan"),
    ("Napoli", "Naples"),
    ("Torino", "Turin"),
    ("Firenze", "Florence"),
    ("Venezia", "Venice"),
    ("Lisboa", "Lisbon"),
    ("Sevilla", "Seville"),
    ("Barcelona", "Bcn"),
    ("Praha", "Prague"),
    ("Warszawa", "Warsaw", "W-wa"),
    ("København", "Copenhagen", "Kbh"),
    ("Stockholm", "Sthlm"),
    ("Göteborg", "Gothenburg", "Gbg"),
    ("Helsinki", "Helsingfors", "Hki"),
    ("Turku", "Åbo"),
    ("Espoo", "Esbo"),
    ("Vantaa", "Vanda"),
    ("Москва", "Moscow", "Мск"),
    ("Санкт-Петербург", "Saint Petersburg", "СПб"),
    ("New York", "NYC"),
    ("San Francisco", "San Fran"),
    ("Philadelphia", "Phila", "Philly"),
    ("Bengaluru", "Bangalore"),
    ("Mumbai", "Bombay"),
)

COUNTRY_NAMES = {
    "AT": ("austria", "österreich"),
    "AU": ("australia",),
    "BE": ("belgium", "belgië", "belgique"),
    "CA": ("canada",),
    "CH": ("switzerland", "schweiz", "suisse", "svizzera"),
    "CZ": ("czechia", "czech republic", "česko"),
    "DE": ("germany", "deutschland"),
    "DK": ("denmark", "danmark"),
    "ES": ("spain", "españa"),
    "FI": ("finland", "suomi"),
    "FR": ("france",),
    "GB": ("united kingdom", "great britain", "england", "scotland", "wales"),
    "IE": ("ireland",),
    "IT": ("italy", "italia"),
    "NL": ("netherlands", "the netherlands", "nederland"),
    "NO": ("norway", "norge"),
    "NZ": ("new zealand",),
    "PL": ("poland", "polska"),
    "PT": ("portugal",),
    "RU": ("russia", "россия"),
    "SE": ("sweden", "sverige"),
    "US": ("united states", "united states of america"),
}

# Countries that write the house number before the street.
NUMBER_FIRST_COUNTRIES = parse_words(
    "AE AU BD BS BW BZ CA DZ FJ FR GB GF GG GH GP GY HK IE IL IM IN JE JM KE KH LK LU MA MC MQ "
    "MT MU MY NC NG NZ PF PH PK PR QA RE SA SG SN TH TN TT TZ UG US VN ZA ZM ZW"
)

# Countries that write the postcode after the city.
CITY_FIRST_COUNTRIES = parse_words("AU CA GB GG IE IM IN JE MT NZ PR SG US ZA")

# Countries where "12/3" is unit 3 of house 12, and where it is unit 12 of house 3.
UNIT_AFTER_SLASH_COUNTRIES = parse_words("AT PL")
UNIT_BEFORE_SLASH_COUNTRIES = parse_words("AU NZ")
