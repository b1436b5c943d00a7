import {createWordSet} from './foldText';

/** Street types that follow the name: "Main Street", "Berliner Straße". */
export const TRAILING_TYPES = createWordSet(
  // English
  `street st str road rd avenue ave av avn lane ln boulevard blvd dr ct pl terrace
   ter terr tce crescent cres cresc highway hwy parkway pkwy pky freeway fwy
   expressway expy turnpike tpke beltway causeway cir trl sq plz plaza alley aly
   mews gdns esplanade promenade embankment quay wynd cv xing wy pde cct py`,
  // "Grande Rue", "El Camino"
  'rue camino',
  // German and Dutch
  `straße strabe weg gasse platz allee damm ufer chaussee steig pfad straat laan
   plein gracht kade singel dijk steeg dreef`,
  // Nordic and Baltic
  `katu tie kuja polku aukio gata gatan väg vägen gränd torg vei veien veg
   vegen plass vej gade plads iela gatvė tänav tee puiestee maantee`,
  // Central and Eastern Europe, Turkey
  `utca út útja tér körút ulica ulice cesta třída náměstí trg caddesi cad cd sokak
   sokağı sok sk bulvarı улица ул вулиця вуліца проспект переулок шоссе бульвар
   набережная площадь проезд`,
);

/** Trailing types that are also ordinary words; they count only when capitalized. */
export const AMBIGUOUS_TRAILING_TYPES = createWordSet(
  `drive way place court close square circle circuit trail loop row walk rise view
   hill hills park gardens garden grove green gate parade market wharf yard vale
   ridge run pass path pike point cove creek crossing bend heights hollow landing
   manor meadow meadows glen trace chase croft drove end fields bridge broadway
   commons center centre mall bay bypass approach route rte interstate ring markt
   hof wall graben allé`,
);

/** Street types that precede the name: "Rue Pasteur", "Calle Mayor". */
export const LEADING_TYPES = createWordSet(
  // French
  `rue avenue av ave boulevard bd bld blvd boul impasse imp allée allées chemin
   chem quai chaussée cité faubourg fbg ruelle sentier esplanade promenade
   rond-point lotissement résidence lieu-dit hameau montée traverse rte pl`,
  // Spanish, Catalan and Portuguese
  `calle c/ avenida avda avd paseo plaza pza camino carretera ctra carrera cra
   calzada callejón ronda rambla travesía glorieta pasaje jirón carrer avinguda
   passeig plaça rua travessa tv praça largo estrada alameda rodovia beco calçada`,
  // Italian and Romanian
  `viale piazza piazzale p.za p.zza corso c.so v.le vicolo strada contrada
   lungomare borgo str bulevardul bdul b-dul calea splaiul aleea șoseaua piața`,
  // Others
  `straße platz allee ulica ul aleja aleje plac osiedle náměstí třída trg cesta
   bulevar jalan jl улица ул вулиця вул проспект пр-т переулок пер бульвар шоссе
   площадь οδός λεωφόρος`,
);

/** Leading types that are also ordinary words or single letters. */
export const AMBIGUOUS_LEADING_TYPES = createWordSet(
  `via place route cour cours passage square villa voie clos côte rang mail parvis
   r c cl ch al os broadway highway hwy interstate vista glen`,
);

/** Compass prefixes, which mark a street even without a type: "55 West Cermak". */
export const COMPASS_PREFIXES = createWordSet(
  'north south east west n s e w ne nw se sw',
);

/** Prepositions that start German street names: "Am Markt", "Zur Mühle". */
export const LEADING_PREPOSITIONS = createWordSet(
  'am im zum zur beim hinter unter auf an in',
);

/** Endings of compound street names: "Hauptstraße", "Mannerheimintie". */
const COMPOUND_ENDINGS = createWordSet(
  `straße strabe str weg gasse platz allee damm ufer chaussee steig stieg pfad
   graben zeile promenade straat laan plein gracht kade singel dijk steeg dreef
   plantsoen burgwal markt katu kuja polku aukio ntie stie otie atie itie utie
   kaari ranta rinne raitti väylä penger laituri taival bulevardi gatan gata vägen
   väg gränd gränden torget stigen backen veien vei vegen plass vej gade plads
   stræde stræti vegur braut utca`,
);

/** Compound endings that also end town names and ordinary words. */
const AMBIGUOUS_COMPOUND_ENDINGS = createWordSet(
  `ring hof wall kamp berg park kai tor pad baan dam haven veld wal tie tori mäki
   silta portti harju piha puisto linja kallio niitty törmä plan torg torv allé
   gate veg bakken vænget parken brygge`,
);

const MIN_STEM_LENGTH = 3;
const MAX_ENDING_LENGTH = 9;

function hasEnding(word: string, endings: ReadonlySet<string>): boolean {
  const firstIndex = Math.max(MIN_STEM_LENGTH, word.length - MAX_ENDING_LENGTH);
  for (let index = firstIndex; index < word.length; index++) {
    if (endings.has(word.slice(index))) {
      return true;
    }
  }
  return false;
}

/** Ordinary words that end like a street: "monitoring", "navigate", "Garantie". */
const NON_STREET_ENDING =
  /(?:[aiou]ring|[dfhtv]ering|pring|tring|garantie|[ie]gate)$/;

export function isCompoundStreet(word: string): boolean {
  return hasEnding(word, COMPOUND_ENDINGS) && !NON_STREET_ENDING.test(word);
}

export function isAmbiguousCompoundStreet(word: string): boolean {
  return (
    hasEnding(word, AMBIGUOUS_COMPOUND_ENDINGS) && !NON_STREET_ENDING.test(word)
  );
}

/** Lowercase words inside names: "Rue de la Paix", "Avenue of the Americas". */
export const NAME_PARTICLES = createWordSet(
  `de du des la le les l d del dels della delle dei degli di da do dos das el los
   las y e et a à al au aux en sur sous van von der den dem het ten ter ob of the upon`,
);

/** Words between a street and its house number: "Via Roma n. 5". */
export const NUMBER_MARKERS = createWordSet('no nr n nº n° num número д дом');

/** Words that extend a house number: "12 bis". */
export const NUMBER_SUFFIXES = createWordSet('bis ter quater hs');

/** Unit words that follow an ordinal: "3rd floor", "3. OG". */
export const FLOOR_WORDS = createWordSet('floor fl og stock etage piso andar');

export const UNIT_WORDS = createWordSet(
  `apt apartment appt app flat unit suite ste floor fl room rm building bldg level lot
   whg wohnung etage og top stiege bât bâtiment piso puerta apto andar interno
   scala as lgh lok кв`,
);
