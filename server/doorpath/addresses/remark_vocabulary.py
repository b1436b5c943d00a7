"""Word lists that tell a remark or a recipient from a town. No stored key depends on them.

A word that is also the name of a well-known town does not belong here.
"""

from doorpath.addresses.vocabulary import LEGAL_FORMS, parse_words

# Words that start an instruction even in the middle of a segment.
REQUEST_WORDS = parse_words("please pls leave knock bitte klingeln svp aub graag proszę пожалуйста")

# Words that make a segment an instruction when only `FILLER_WORDS` precede them.
INSTRUCTION_WORDS = REQUEST_WORDS | parse_words(
    """
    buzz buzzer doorbell intercom door entrance porch garage dock reception concierge mailroom
    letterbox mailbox neighbour neighbor neighbours neighbors call text deliver delivery pickup
    collect collection signature fragile urgent heavy cod cash prepaid parcel parcels package
    packages beware upstairs downstairs basement near opposite opp behind note notes
    klingel anrufen abgeben abstellen nachbar nachbarn hintereingang seiteneingang hinterhof
    empfang rezeption nachnahme zerbrechlich vorsicht paket pakete gegenüber
    aanbellen bellen afgeven achterom achterdeur breekbaar pakket pakketten
    sonner appeler laisser livrer interphone gardien gardienne voisin colis
    llamar dejar entregar timbre portería conserje vecino frágil paquete paquetes portaria
    citofono suonare chiamare lasciare portineria pacco pacchi
    domofon dzwonić zadzwonić zostawić pobranie paczka paczki porttelefon summeri soita
    домофон позвонить звонить оставить консьерж посылка
    """
)

FILLER_WORDS = parse_words(
    """
    the a at in by on to no not do don't dont use ring needs with rear back side front main left
    right loading safe gate blue red green black white yellow brown grey gray glass
    bei beim nicht im am bij de niet ne pas au chez le la al en el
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

# Words that precede the name of a recipient.
RECIPIENT_PREFIXES = parse_words(
    """
    mr mrs ms miss mx dr for attn fao herr herrn frau hr fam familie family firma fa bei dhr mevr
    mw tav bij mme mlle monsieur madame chez sr sra srta señor señora sig signor signora presso
    pani
    """
)

# "AB", "AG", "NV" and "SA" are also codes of regions, and "Spa" ends the names of towns.
COMPANY_SUFFIXES = LEGAL_FORMS - parse_words("ab ag nv sa spa")

GIVEN_NAMES = parse_words(
    """
    aaron adam adrian agnieszka ahmed ahmet aino alan albert alberto alejandro aleksandra
    alessandro alex alexander alexandra alexei ali alice alicia amanda amelia amir amy ana anders
    andre andrea andreas andrew andrzej angela anja ann anna anne annika anthony antoine anton
    antonio antti ashley astrid ayşe barbara bart ben benjamin bernd beth betty birgit bjorn bob
    bram brandon brenda brian bruno camille carl carla carlos carmen carol caroline catherine
    charles chiara chloe chris christian christina christine christoph christopher claire clara
    claudia cristina daan dan daniel daniela dave david deborah dennis diana diego dieter dirk
    dmitri donald donna dorothy edward elena elisa elisabeth ella ellen emily emma eric erik
    esther eva ewa fatima fatma felix femke fernando filip fiona francesca francesco francisco
    françois frank gabriel gabriele gary george gerhard giovanni giulia giuseppe grace greg hanna
    hannah hans harry hassan heather heike heinz helen helena helga henk henri henrik henry hugo
    ian igor ines ingrid irina isabel isabella isabelle ivan jack jacob jacques jakob jakub james
    jan jana jane janet jason javier jean jeff jennifer jenny jens jeroen jessica jim joanna joe
    johan johanna johannes john jonas jonathan jorge josé josef joseph joshua juan judith juha
    jukka julia julian julie julien jürgen justin karen karin karl katarzyna kate katharina
    katherine kathleen katie katja kees keith kelly kenneth kevin kim klaus krzysztof lars laura
    lauren laurent lea lena leon liam linda lisa lotte louis louise luca lucas lucia lucy luis
    lukas luke maarten magdalena małgorzata manfred manuel marc marcel marcin marco marek margaret
    maria marie mario marion mark marko markus marta martin martina mary mateusz matt matteo
    matthew matthias matti max megan mehmet melanie melissa mia michael michał michel michelle
    miguel mikael mike mikko mohamed mohammed monika muhammad mustafa natalia natalie nathalie
    nathan nicholas nick nicolas nicole niels nils nina noah olga oliver olivia olivier omar oscar
    pablo paolo patricia patrick paul paula paweł pedro pekka peter petra philip philipp philippe
    pierre piet pieter piotr priya rachel rafael rahul raj ralf rebecca renate richard rob robert
    roberto robin roger ronald rosa ruth ryan sabine sam samantha samuel sandra sanne sara sarah
    scott sean sebastian sergei sergio sharon silvia simon simone sofia sophia sophie stefan
    stefanie stephan stephanie stephen steve steven susan susanne sven sylvie tatiana teresa
    thomas tim timo timothy tobias tom tomasz tony ursula uwe vincent walter wei werner willem
    william wim wolfgang yusuf zoe
    александр алексей анастасия андрей анна дмитрий екатерина елена иван ирина мария михаил
    наталья николай ольга сергей светлана татьяна юлия
    """
)

SURNAMES = parse_words(
    """
    smith jones brown davies patel khan singh kumar nguyen chen wang zhang müller mueller schmidt
    schmitz schneider fischer weber meyer meier maier mayer wagner becker schulz schulze hoffmann
    schäfer koch bauer richter schröder neumann huber gruber yilmaz jansen janssen jong vries bakker
    visser smit meijer boer mulder dijk peeters dubois dupont durand moreau lefebvre leroy garcia
    rodriguez fernandez lopez sanchez perez gonzalez hernandez silva ferreira rossi russo ferrari
    esposito bianchi kowalski kowalska nowak wiśniewski novak andersson johansson karlsson nilsson
    hansen jensen nielsen olsen larsen virtanen korhonen nieminen mäkinen
    иванов иванова петров петрова смирнов смирнова кузнецов кузнецова
    """
)

# Words and endings that show "Alice Springs" and "Maria Enzersdorf" to be towns.
PLACE_WORDS = parse_words(
    "town river creek stream bay island harbor harbour county north south east west"
)
PLACE_ENDINGS = tuple(parse_words("dorf hausen stadt kirchen ville town polis"))
