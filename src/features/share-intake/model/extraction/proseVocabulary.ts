import {createWordSet} from './foldText';

/** Words that make the preceding number a measurement, a price or a count. */
export const QUANTITY_UNITS = createWordSet(
  `m km mi mile miles meter meters metre metres metri metros ft feet yd yds kg lb lbs
   oz ml cm mm inch inches gb tb mb mph pcs pc pk pack ct count qty x percent
   eur euro euros usd gbp chf pln zł kr sek nok dkk dollars cents`,
  `sec seconds min mins minute minutes minuten minuti minutos minut minuuttia hr
   hrs hour hours uhr uur std stunden heures horas ore godzin pm a.m p.m day days
   tage tagen jours días giorni dni dagen week weeks wochen month months monate
   mois year years jahre ans business working werktage`,
  `item items parcel parcels package packages box boxes bag bags piece pieces stop
   stops order orders deliveries attempts stars reviews points times people more
   other others new paket pakete stück stopps artikel colis paquet paquets article
   articles paquete paquetes articolo articoli pacchi pakket pakketten kpl szt`,
);

/** Words that make the following number an identifier, an amount or a position. */
export const NUMBER_LABELS = createWordSet(
  `order tracking shipment parcel package delivery invoice receipt ref reference id
   code pin otp task job stop step page item qty quantity total subtotal price tip
   size model version number phone tel mobile fax call ext account ticket tour trip
   batch zone locker box attempt week day copyright eur usd gbp chf pln`,
  `bestellung auftrag lieferung sendung rechnung stopp seite telefon commande tâche
   livraison colis facture pedido entrega envío código ordine consegna spedizione
   codice zamówienie paczka przesyłka kod bestelling zending pakket tilaus lähetys`,
);

/** Number labels that also introduce an address: "Delivery 14 Oak Road". */
export const ADDRESS_LABELS = createWordSet(
  'delivery parcel package lieferung livraison colis entrega consegna',
);

/** Titles before a recipient's name. */
export const PERSON_TITLES = createWordSet('mrs herr herrn frau mme');

export const CALENDAR_WORDS = createWordSet(
  `january february march april may june july august september october november
   december feb apr jun jul aug sep sept oct nov dec januar februar märz mai juni
   juli oktober dezember janvier février mars avril juin juillet août septembre
   octobre novembre décembre enero febrero marzo abril mayo junio julio agosto
   septiembre octubre noviembre diciembre gennaio febbraio aprile maggio giugno
   luglio settembre ottobre dicembre januari februari maart mei augustus stycznia
   lutego marca kwietnia maja czerwca lipca sierpnia września października
   listopada grudnia`,
  `monday tuesday wednesday thursday friday saturday sunday mon tue wed thu fri
   montag dienstag mittwoch donnerstag freitag samstag sonntag lundi mardi mercredi
   jeudi vendredi samedi dimanche lunes martes miércoles jueves viernes lunedì
   martedì mercoledì giovedì venerdì`,
);

/** Function words and delivery vocabulary: an address neither contains nor crosses them. */
export const PROSE_WORDS = createWordSet(
  `to at for from with by on in into and or but is are was were be been has have had
   will would can should not it its this that these your you our we my me i he she
   they their if when then than until before after between about within over only
   up out per please thanks thank today tomorrow tonight now next near away left
   leave call ring knock use go get meet see deliver delivered delivering delivery
   pickup pick drop dropoff drop-off ship shipped shipping send sent arrive arrives
   arriving eta address destination customer recipient order tracking parcel
   package phone attn code note notes total stop asap pls onto`,
  `an bei bis für mit nach und oder um ist sind wird wurde ihr ihre dein deine noch
   bitte heute morgen danke lieferung liefern adresse empfänger bestellung telefon
   zustellung abholung stopp kunde klingel klingeln
   pour avec chez dans ou est votre vos avant après entre merci demain
   aujourd'hui livraison livrer commande para con por su tu hoy gracias entrega
   entregar dirección pedido tuo oggi consegna indirizzo ordine naar voor met bij
   uw je vandaag bezorgen adres dostawa przez osoite osoitteeseen toimitus till`,
);
