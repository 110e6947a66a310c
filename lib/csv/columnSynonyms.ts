function splitNames(text: string): string[] {
  return text.split(' ');
}

function combineNames(prefixes: readonly string[], names: string): string[] {
  return prefixes.flatMap((prefix) => splitNames(names).map((name) => prefix + name));
}

/** The prefixes of the separate addresses in a contact, by priority. */
export const ADDRESS_GROUPS = ['address1', 'home', 'business', 'other'];

/**
 * The header names that other programs and people use, for each column target, by priority. A key
 * of the form "type.target" puts names first for one list type. Names are in the form that
 * `normalizeName` returns.
 */
export const COLUMN_SYNONYMS: Readonly<Record<string, readonly string[] | undefined>> = {
  title: splitNames(
    'title task taskname todo name fullname displayname itemname item items product productname article subject summary purpose expense activity event waypoint gear description transactiondescription desc payee payeename merchant merchantname partnername counterparty auftraggeberempfanger begunstigterzahlungspflichtiger beguenstigterzahlungspflichtiger namezahlungsbeteiligter zahlungsempfangerin zahlungsempfanger empfanger narrative particulars beschreibung buchungstext libelle concepto omschrijving naamomschrijving place text titel artikel',
  ),
  'account.title': splitNames('name payee description'),
  content: splitNames(
    'content note notes memo description desc comment comments remarks details body entry text verwendungszweck notiz notizen bemerkung mededelingen',
  ),
  date: splitNames(
    'date duedate due deadline transactiondate transdate bookingdate buchungstag buchungsdatum buchung datum fecha data dateoperation startdate start datetime posteddate postingdate postdate starteddate datestartedutc completeddate valuedate day when timestamp',
  ),
  phone: splitNames(
    'phone primaryphone mobilephone mobile cell cellphone phonenumber telephone tel telefon phone1value phone1 homephone businessphone workphone phone2value phone2 phone3value otherphone',
  ),
  email: splitNames('email emailaddress email1value email1 mail email2address email2value'),
  url: splitNames('url website website1value webpage webaddress link homepage web'),
  address: splitNames('address address1formatted fulladdress adresse location'),
  addressPart: combineNames(
    [...ADDRESS_GROUPS, ''],
    'street streetaddress street2 street3 extendedaddress pobox city town region state province postalcode postcode zip zipcode country countryregion',
  ),
  coordinate: splitNames('coordinates coords gps latlon latlng position'),
  latitude: splitNames('lat breitengrad'),
  longitude: splitNames('lon lng long langengrad'),
  firstName: splitNames('givenname first forename vorname'),
  middleName: splitNames('additionalname middle'),
  lastName: splitNames('familyname surname last nachname'),
  company: splitNames('organizationname organization1name organization organisation firma'),
  birthday: splitNames('birthdate dateofbirth dob geburtstag'),

  amount: splitNames(
    'transactionamount betrag umsatz montant importe bedrag importo netamount totalamount amounttotal sum',
  ),
  'expenditures.amount': splitNames('cost spent total price'),
  debit: splitNames(
    'debits debitamount withdrawal withdrawals withdrawalamount withdrawalamt debitamt amountdebit moneyout paidout outflow out payment soll ausgang',
  ),
  credit: splitNames(
    'credits creditamount deposit deposits depositamount depositamt creditamt amountcredit moneyin paidin inflow in haben eingang',
  ),
  fee: splitNames('fees totalfees amountfee gebuhr gebuhren'),
  openingBalance: splitNames('beginningbalance'),
  direction: splitNames(
    'transactiontype debitcredit creditdebit creditdebitindicator drcr crdr sollhaben afbij type',
  ),
  balance: splitNames(
    'runningbalance runningbal accountbalance closingbalance endingbalance kontostand saldo saldonachbuchung saldonamutatie solde',
  ),
  currency: splitNames('currencycode paymentcurrency ccy wahrung waehrung devise moneda'),
  referenceNumber: splitNames('checknumber checkno check checkorslip chequenumber reference ref'),
  payee: splitNames('merchant vendor store paidto'),
  paymentMethod: splitNames('payment paidwith paymenttype method'),

  quantity: splitNames('qty count pieces menge anzahl'),
  'shopping.quantity': splitNames('amount'),
  unit: splitNames('units uom weightunit einheit'),
  price: splitNames('unitprice cost preis prix'),
  storeName: splitNames('store shop'),
  weight: splitNames(
    'unitweight itemweight weighteach weightperitem wt mass gewicht grams g ounces oz kg lbs lb pounds',
  ),
  consumable: splitNames('consumed'),
  odometerStart: splitNames('startodometer odostart startodo startmileage startingmileage start'),
  odometerEnd: splitNames('endodometer odoend endodo endmileage endingmileage end'),
  vehicle: splitNames('car'),
  activityType: splitNames('type kind'),
  endDate: splitNames('end until'),
  confirmationNumber: splitNames('confirmation confirmationcode bookingreference'),
  mileMarker: splitNames('mile'),
  contactName: splitNames('contact'),
  businessKind: splitNames('kind type cuisine'),
  openingHours: splitNames('hours'),
  rating: splitNames('stars'),
  manufacturer: splitNames('brand make maker'),
  serialNumber: splitNames('serial serialno'),
  unitValue: splitNames('value price purchaseprice cost'),
  storageLocation: splitNames('location room'),
  question: splitNames('q front frage'),
  answer: splitNames('a back antwort'),

  state: splitNames(
    'status done completed complete checked packed bought purchased gotit cleared erledigt',
  ),
  'account.state': splitNames('status info'),
  level: splitNames('indent depth'),
  section: splitNames('sectioncolumn group heading'),
  category: splitNames('categories kategorie aisle'),
  subitems: splitNames('subtasks checklist'),
  'multiList.subitems': splitNames('steps'),
  time: splitNames('starttime duetime uhrzeit'),
};

/** Header names that mean something else in the exports of one program. */
export interface SourceProfile {
  requiredNames: readonly string[];
  /** The name that each header name stands for. An empty one keeps the column in the content. */
  meaningsByName: Readonly<Record<string, string | undefined>>;
}

export const SOURCE_PROFILES: readonly SourceProfile[] = [
  // In a contacts export, "Title" is an honorific.
  { requiredNames: ['firstname', 'lastname'], meaningsByName: { title: '' } },
  // PayPal. Elsewhere "Net" and "Value" need not be money.
  { requiredNames: ['gross', 'fee', 'net'], meaningsByName: { net: 'amount' } },
  { requiredNames: ['brutto', 'gebuhr', 'netto'], meaningsByName: { netto: 'amount' } },
  // Barclays.
  { requiredNames: ['amount', 'subcategory', 'memo'], meaningsByName: { memo: 'description' } },
  // RBC.
  { requiredNames: ['accounttype', 'cad'], meaningsByName: { cad: 'amount' } },
  // NatWest and RBS.
  { requiredNames: ['date', 'value', 'balance'], meaningsByName: { value: 'amount' } },
];
