import type { CountryHelplines } from '../types/helpline.type';

export const HELPLINES_CHECKED_ON = '2027-01-07';
export const HELPLINE_DIRECTORY_URL = 'https://findahelpline.com';

/** Keyed by ISO 3166-1 alpha-2 code. A field that public sources did not confirm is left out. */
export const HELPLINES_BY_COUNTRY: Partial<Record<string, CountryHelplines>> = {
  AR: {
    emergencyNumbers: ['911', '107'],
    lines: [
      {
        name: 'Línea nacional de urgencias de salud mental',
        phone: '0800 999 0091',
        hours: '24/7',
      },
    ],
  },
  AT: {
    emergencyNumbers: ['144', '112'],
    lines: [
      {
        name: 'Telefonseelsorge',
        phone: '142',
        chatUrl: 'https://onlineberatung-telefonseelsorge.at',
        hours: '24/7',
      },
    ],
  },
  AU: {
    emergencyNumbers: ['000'],
    lines: [
      { name: 'Lifeline', phone: '13 11 14', hours: '24/7' },
      { name: 'Suicide Call Back Service', phone: '1300 659 467', hours: '24/7' },
      { name: 'Beyond Blue', phone: '1300 22 4636', hours: '24/7' },
    ],
  },
  BE: {
    emergencyNumbers: ['112'],
    lines: [
      { name: 'Zelfmoordlijn', phone: '1813', hours: '24/7' },
      { name: 'Centre de Prévention du Suicide', phone: '0800 32 123' },
      { name: 'Télé-Accueil', phone: '107' },
    ],
  },
  BR: {
    emergencyNumbers: ['192'],
    lines: [{ name: 'CVV, Centro de Valorização da Vida', phone: '188' }],
  },
  CA: {
    emergencyNumbers: ['911'],
    lines: [{ name: '9-8-8 Suicide Crisis Helpline', phone: '988', sms: '988', hours: '24/7' }],
  },
  CH: {
    emergencyNumbers: ['144'],
    lines: [
      {
        name: 'Die Dargebotene Hand / La Main Tendue / Telefono Amico',
        phone: '143',
        chatUrl: 'https://www.143.ch',
        hours: '24/7',
      },
    ],
  },
  CL: {
    emergencyNumbers: ['131'],
    lines: [
      {
        name: 'Línea de prevención del suicidio',
        phone: '*4141',
        note: 'Dial the star too. Mobiles only.',
      },
      { name: 'Salud Responde', phone: '600 360 7777' },
    ],
  },
  CN: {
    emergencyNumbers: ['120'],
    lines: [
      {
        name: '全国统一心理援助热线 (national support line)',
        phone: '12356',
        hours: 'At least 18 hours a day, varies by city',
      },
      {
        name: 'Beijing Suicide Research and Prevention Center',
        phone: '010 8295 1332',
        hours: '24/7',
      },
    ],
  },
  CO: { emergencyNumbers: ['123'], lines: [{ name: 'Línea 106', phone: '106' }] },
  CR: { emergencyNumbers: ['911'], lines: [{ name: 'Aquí Estoy', phone: '800 273 7869' }] },
  CZ: {
    emergencyNumbers: ['112', '155'],
    lines: [{ name: 'Linka první psychické pomoci', phone: '116 123', hours: '24/7' }],
  },
  DE: {
    emergencyNumbers: ['112'],
    lines: [
      { name: 'TelefonSeelsorge', phone: '0800 111 0 111', hours: '24/7' },
      { name: 'TelefonSeelsorge (second number)', phone: '0800 111 0 222', hours: '24/7' },
    ],
  },
  DK: {
    emergencyNumbers: ['112'],
    lines: [{ name: 'Livslinien', phone: '70 201 201', note: 'May be closed at some hours.' }],
  },
  EE: { emergencyNumbers: ['112'], lines: [{ name: 'Eluliin', phone: '655 8088' }] },
  ES: {
    emergencyNumbers: ['112'],
    lines: [
      { name: 'Línea 024', phone: '024', hours: '24/7' },
      { name: 'Teléfono de la Esperanza', phone: '717 003 717', hours: '24/7' },
    ],
  },
  FI: {
    emergencyNumbers: ['112'],
    lines: [{ name: 'MIELI Kriisipuhelin', phone: '09 2525 0111', hours: '24/7' }],
  },
  FJ: { emergencyNumbers: ['911'], lines: [{ name: 'Lifeline Fiji', phone: '1543' }] },
  FR: {
    emergencyNumbers: ['112', '15'],
    lines: [{ name: '3114, numéro national de prévention du suicide', phone: '3114' }],
  },
  GB: {
    emergencyNumbers: ['999', '112'],
    lines: [
      { name: 'Samaritans', phone: '116 123', hours: '24/7' },
      { name: 'Shout', sms: '85258', smsKeyword: 'SHOUT', hours: '24/7' },
    ],
  },
  GR: {
    emergencyNumbers: ['112', '166'],
    lines: [{ name: 'Suicide Intervention Line (Klimaka)', phone: '1018' }],
  },
  HK: {
    emergencyNumbers: ['999'],
    lines: [{ name: 'The Samaritan Befrienders Hong Kong', phone: '2389 2222', hours: '24/7' }],
  },
  HU: {
    emergencyNumbers: ['112', '104'],
    lines: [{ name: 'Lelki Elsősegély (LESZ)', phone: '116 123', hours: '24/7' }],
  },
  IE: {
    emergencyNumbers: ['112', '999'],
    lines: [
      { name: 'Samaritans', phone: '116 123', hours: '24/7' },
      { name: 'Pieta', phone: '1800 247 247', sms: '51444', smsKeyword: 'HELP', hours: '24/7' },
      { name: 'Text About It', sms: '50808', smsKeyword: 'HELLO', hours: '24/7' },
    ],
  },
  IL: { emergencyNumbers: ['101'], lines: [{ name: 'ERAN', phone: '1201', hours: '24/7' }] },
  IN: { emergencyNumbers: ['112'], lines: [{ name: 'Tele-MANAS', phone: '14416', hours: '24/7' }] },
  IS: {
    emergencyNumbers: ['112'],
    lines: [
      {
        name: 'Hjálparsími Rauða krossins',
        phone: '1717',
        chatUrl: 'https://1717.is',
        hours: '24/7',
      },
    ],
  },
  IT: {
    emergencyNumbers: ['112', '118'],
    lines: [
      { name: 'Telefono Amico Italia', phone: '02 2327 2327', hours: '09:00–24:00 daily' },
      { name: 'Samaritans Onlus', phone: '06 7720 8977' },
    ],
  },
  JM: {
    emergencyNumbers: ['110'],
    lines: [{ name: 'Mental Health and Suicide Prevention Helpline', phone: '888 639 5433' }],
  },
  JP: {
    emergencyNumbers: ['119'],
    lines: [
      { name: 'よりそいホットライン (Yorisoi Hotline)', phone: '0120 279 338', hours: '24/7' },
      { name: '#いのちSOS', phone: '0120 061 338' },
    ],
  },
  KE: {
    emergencyNumbers: ['999', '112'],
    lines: [{ name: 'Befrienders Kenya', phone: '0722 178 177' }],
  },
  KR: {
    emergencyNumbers: ['119'],
    lines: [
      { name: '자살예방상담전화 (suicide prevention line)', phone: '109', hours: '24/7' },
      { name: 'Mental Health Crisis Counselling', phone: '1577 0199', hours: '24/7' },
    ],
  },
  LB: {
    emergencyNumbers: ['140'],
    lines: [{ name: 'Embrace Lifeline', phone: '1564', hours: '24/7' }],
  },
  LK: {
    emergencyNumbers: ['110'],
    lines: [{ name: 'National Mental Health Helpline', phone: '1926' }],
  },
  LT: {
    emergencyNumbers: ['112'],
    lines: [{ name: 'Vilties linija', phone: '116 123', hours: '24/7' }],
  },
  LU: {
    emergencyNumbers: ['112'],
    lines: [
      { name: 'SOS Détresse', phone: '45 45 45', hours: '11:00–23:00, Fri and Sat to 03:00' },
    ],
  },
  LV: {
    emergencyNumbers: ['112', '113'],
    lines: [{ name: 'Vienotais krīzes tālrunis', phone: '116 123', hours: '24/7' }],
  },
  MT: { emergencyNumbers: ['112'], lines: [{ name: 'Supportline 179', phone: '179' }] },
  MX: {
    emergencyNumbers: ['911'],
    lines: [
      { name: 'Línea de la Vida', phone: '800 911 2000', hours: '24/7' },
      { name: 'SAPTEL', phone: '55 5259 8121', hours: '24/7' },
    ],
  },
  MY: { emergencyNumbers: ['999'], lines: [{ name: 'Talian HEAL', phone: '15555' }] },
  NL: {
    emergencyNumbers: ['112'],
    lines: [
      {
        name: '113 Zelfmoordpreventie',
        phone: '113',
        chatUrl: 'https://www.113.nl',
        hours: '24/7',
      },
      { name: '113 Zelfmoordpreventie (freephone)', phone: '0800 0113', hours: '24/7' },
    ],
  },
  NO: {
    emergencyNumbers: ['113'],
    lines: [
      {
        name: 'Mental Helse Hjelpetelefonen',
        phone: '116 123',
        chatUrl: 'https://sidetmedord.no',
        hours: '24/7',
      },
      {
        name: 'Kirkens SOS',
        phone: '22 40 00 40',
        chatUrl: 'https://kirkens-sos.no',
        hours: '24/7',
      },
    ],
  },
  NP: {
    emergencyNumbers: ['102'],
    lines: [{ name: 'National Suicide Prevention Helpline', phone: '1166' }],
  },
  NZ: {
    emergencyNumbers: ['111'],
    lines: [{ name: '1737 Need to talk?', phone: '1737', sms: '1737', hours: '24/7' }],
  },
  PE: {
    emergencyNumbers: ['106', '911'],
    lines: [{ name: 'Línea 113 Salud', phone: '113', note: 'Press 5 once connected.' }],
  },
  PH: {
    emergencyNumbers: ['911'],
    lines: [
      {
        name: 'NCMH Crisis Hotline',
        phone: '1553',
        hours: '24/7',
        note: 'May not connect from a mobile.',
      },
    ],
  },
  PK: { emergencyNumbers: ['115', '1122'], lines: [{ name: 'Umang', phone: '0311 7786264' }] },
  PL: {
    emergencyNumbers: ['112', '999'],
    lines: [{ name: 'Kryzysowy Telefon Zaufania (116sos.pl)', phone: '116 123' }],
  },
  PT: {
    emergencyNumbers: ['112'],
    lines: [
      { name: 'Linha Nacional de Prevenção do Suicídio', phone: '1411', hours: '24/7' },
      { name: 'SOS Voz Amiga', phone: '213 544 545', hours: '15:30–00:30' },
    ],
  },
  RO: {
    emergencyNumbers: ['112'],
    lines: [
      { name: 'TelVerde Antisuicid', phone: '0800 801 200', note: 'May be closed at some hours.' },
      { name: 'DepreHUB', phone: '0374 456 420', hours: '24/7' },
    ],
  },
  RS: {
    emergencyNumbers: ['194'],
    lines: [{ name: 'Centar Srce', phone: '0800 300 303', hours: '14:00–23:00' }],
  },
  SE: { emergencyNumbers: ['112'], lines: [{ name: 'Mind Självmordslinjen', phone: '90101' }] },
  SG: {
    emergencyNumbers: ['995'],
    lines: [{ name: 'Samaritans of Singapore', phone: '1767', hours: '24/7' }],
  },
  SI: {
    emergencyNumbers: ['112'],
    lines: [{ name: 'Zaupni telefon Samarijan', phone: '116 123' }],
  },
  SK: {
    emergencyNumbers: ['112', '155'],
    lines: [
      { name: 'Linka dôvery Nezábudka', phone: '0800 800 566', hours: '24/7' },
      { name: 'Krízová linka pomoci (IPčko)', phone: '0800 500 333', hours: '24/7' },
    ],
  },
  TH: { emergencyNumbers: ['1669'], lines: [{ name: 'Mental Health Hotline', phone: '1323' }] },
  TW: {
    emergencyNumbers: ['119'],
    lines: [
      { name: '安心專線 (Peace of Mind Line)', phone: '1925' },
      { name: '生命線 (Lifeline)', phone: '1995' },
    ],
  },
  US: {
    emergencyNumbers: ['911'],
    lines: [
      {
        name: '988 Suicide & Crisis Lifeline',
        phone: '988',
        sms: '988',
        chatUrl: 'https://988lifeline.org',
        hours: '24/7',
      },
      { name: 'Crisis Text Line', sms: '741741', smsKeyword: 'HOME', hours: '24/7' },
    ],
  },
  UY: {
    emergencyNumbers: ['911'],
    lines: [
      {
        name: 'Línea Nacional de Prevención del Suicidio',
        phone: '0800 0767',
        note: 'May not connect from a mobile.',
      },
    ],
  },
  VN: {
    emergencyNumbers: ['115'],
    lines: [
      {
        name: 'Đường dây nóng Ngày Mai',
        phone: '096 306 1414',
        hours: '13:00–20:30 Wed–Sun',
        note: 'May be closed on Thursdays.',
      },
    ],
  },
  ZA: {
    emergencyNumbers: ['10177', '112'],
    lines: [{ name: 'SADAG Suicide Crisis Line', phone: '0800 567 567' }],
  },
};
