"""Word lists that tell a remark or a recipient from a town. No stored key depends on them.

A word that also starts the name of a town belongs only in `AMBIGUOUS_INSTRUCTION_WORDS`.
"""

from doorpath.addresses.vocabulary import LEGAL_FORMS, parse_words

# Words that start an instruction even in the middle of a segment.
REQUEST_WORDS = parse_words("please pls leave bitte klingeln svp graag proszę пожалуйста")

# Words that make a segment an instruction when only `FILLER_WORDS` precede them.
INSTRUCTION_WORDS = REQUEST_WORDS | parse_words(
    """
    buzz buzzer doorbell intercom porch garage reception concierge mailroom letterbox mailbox
    neighbour neighbor neighbours neighbors text deliver delivery pickup collect collection
    signature fragile urgent heavy cod prepaid parcels package packages beware upstairs downstairs
    basement opposite behind note notes
    klingel anrufen abgeben abstellen nachbar nachbarn hintereingang seiteneingang hinterhof
    empfang rezeption nachnahme zerbrechlich vorsicht paket pakete gegenüber
    aanbellen afgeven achterom achterdeur breekbaar pakket pakketten
    sonner appeler laisser livrer interphone gardien gardienne colis
    llamar dejar entregar timbre portería conserje vecino frágil paquete paquetes
    citofono suonare chiamare lasciare portineria pacco pacchi
    domofon dzwonić zadzwonić zostawić pobranie paczka paczki porttelefon summeri soita
    домофон позвонить звонить оставить консьерж посылка
    """
)

# Words that are an instruction only beside one of `FILLER_WORDS`, as in "rear entrance" and "call
# on arrival". "Knock", "The Entrance" and "Dock Junction" are towns.
AMBIGUOUS_INSTRUCTION_WORDS = parse_words(
    "aub bellen call cash dock door entrance knock parcel portaria voisin"
)

ARTICLES = parse_words("the a de le la al el")

FILLER_WORDS = parse_words(
    """
    at in by on to no not do don't dont use ring needs with rear back side front main left right
    loading safe gate blue red green black white yellow brown grey gray glass first twice before
    bei beim nicht im am bij niet ne pas au chez en
    """
)

# Words that a count precedes, as in "2 parcels".
SHIPMENT_WORDS = parse_words(
    """
    parcel parcels package packages pkg pkgs packet packets box boxes bag bags item items piece
    pieces pc pcs pallet pallets carton cartons crate crates envelope envelopes letters kg lb lbs
    paket pakete päckchen karton kartons kisten palette paletten stück stk pakket pakketten
    pakketjes dozen stuks colis colli pacco pacchi paquete paquetes bulto bultos cajas pacotes
    caixas volumes paczka paczki paczek szt pakke pakker paketti pakettia kpl посылка посылки шт кг
    """
)

# Words that a number other than a house number or postcode follows.
NUMBER_LABELS = parse_words(
    """
    order ref reference tracking invoice code doorcode digicode türcode auftrag bestellung
    sendung commande pedido ordine portkod dørkode ovikoodi kod код заказ
    """
)

PHONE_LABELS = parse_words("tel tél telefon telephone phone ph mob mobile mobil cell handy тел")

TIME_PREPOSITIONS = parse_words(
    "before after by until from between ab vor nach um voor na tot avant après до после"
)

# Words that precede the name of a recipient. "Dr. Phillips" is a town, and "bei" also means "near".
RECIPIENT_PREFIXES = parse_words(
    """
    mr mrs ms miss mx for attn fao herr herrn frau hr fam familie family firma fa dhr mevr mw tav
    mme mlle monsieur madame chez sr sra srta señor señora sig signor signora pani
    """
)

# "AB", "AG", "NV" and "SA" are also codes of regions, and "Spa" ends the names of towns.
COMPANY_SUFFIXES = LEGAL_FORMS - parse_words("ab ag nv sa spa")
