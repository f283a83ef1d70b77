import type { FileUnit } from './import.type';

/** Splits at punctuation, digits and camel case, and removes case and accents. */
export function splitWords(text: string): string[] {
  return text
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[^a-z\u00df-\u1fff\u3040-\ud7ff]+/)
    .filter(word => word !== '');
}

function defineWords(text: string): Set<string> {
  return new Set(splitWords(text));
}

export const WORDS = {
  weight: defineWords(`weight weights bodyweight bodymass wt wgt bw weigh weighin mass gewicht
    körpergewicht koerpergewicht lichaamsgewicht poids masse peso pes massa masa vikt vekt vægt paino
    waga váha hmotnost hmotnosť súly testsúly tömeg greutate težina teža svoris kaal ağırlık berat
    nặng вес масса вага тегло βάρος وزن الوزن משקל वजन น้ำหนัก 体重 體重 체중 몸무게`),
  /** Words that may accompany a weight word without changing its meaning. */
  neutral: defineWords(`body my in en em value scale measured actual recorded current daily total
    average avg mean reading and corporal corporel corporeo ciała тела badan cân`),
  /** Words that make a header something other than a measured body weight. */
  derived: defineWords(`fat lean muscle muscular skeletal bone water protein free index bmi trend
    moving rolling smoothed smooth weekly predicted forecast projected expected estimated goal target
    ideal standard control plan planned start starting initial previous change delta diff difference
    loss lost gain gained remaining min max minimum maximum percent percentage rate ratio level unit
    units offset id lifting training ziel differenz fett muskel objectif cible grasse maigre osseuse
    musculaire objetivo meta grasa magra ósea gorda grassa obiettivo muscolare doel verschil цель`),
  date: defineWords(`date dates timestamp day when datum tag jour fecha día data giorno dato
    dag päivä päivämäärä pvm tarih tanggal ngày дата день ημερομηνία تاريخ التاريخ 日付 日時 測定日
    測定日時 年月日 日期 日 날짜 일자`),
  time: defineWords(`time hour zeit uhrzeit zeitpunkt zeitstempel heure hora ora orario tijd tid aika
    czas godzina čas saat время 時刻 時間 时间 测量时间 시간`),
  /** Marks a date column as bookkeeping, not the time of weighing. */
  secondaryDate: defineWords(`create created creation update updated modified edited end finish
    sync synced upload uploaded export exported import imported`),
  unrelatedDate: defineWords('birth birthday birthdate dob born geburtsdatum goal target'),
  year: defineWords('year yyyy jahr année año ano anno jaar år rok год 年'),
  month: defineWords('month mm monat mois mes mese maand månad miesiąc месяц 月'),
  day: defineWords('day dd date tag jour día giorno dag dzień день 日'),
  value: defineWords(
    'value values amount quantity qty result reading measurement wert valeur valor valore waarde',
  ),
  unit: defineWords('unit units einheit unité unidad unità unidade eenheid enhet'),
  note: defineWords(`note notes comment comments remark remarks memo log notiz notizen kommentar
    bemerkung commentaire commentaires remarque nota notas comentario comentarios commento observações
    opmerking notitie uwagi заметка комментарий メモ 備考 备注 메모`),
  /** Names a person, or an attribute that tells two people apart. */
  person: defineWords(`user users person people member members profile patient subject participant
    client customer athlete owner account who nickname surname forename initials email mail sex
    gender birth birthday birthdate dob benutzer nutzer profil mitglied vorname nachname geschlecht
    geburtsdatum utilisateur personne membre prénom sexe usuario persona perfil miembro paciente sexo
    pessoa utente profilo gebruiker persoon profiel användare bruger bruker käyttäjä użytkownik osoba
    kullanıcı пользователь профиль ユーザー ユーザー名 氏名 用户 用户名 姓名 昵称 成员 사용자`),
  /** Names a person alone or with a `nameQualifier`, unlike "Device name". */
  name: defineWords('name names nom nombre nome naam namn navn nimi imię jméno имя 名前 이름'),
  nameQualifier: defineWords('first last full given family display nick id'),
  /** Makes a header such as "User height" a value that changes for one person. */
  personalValue: defineWords('height age entered input activity'),
  /** Names the reading in a table that also has a goal or an average. */
  measured: defineWords('actual recorded measured'),
  exercise: defineWords('reps repetitions wiederholungen'),
  affirmative: defineWords('yes true y'),
};

const UNIT_WORDS: [FileUnit, Set<string>][] = [
  ['kg', defineWords('kg kgs kilo kilos kilogram kilograms kilogramm kilogrammes кг 公斤 千克')],
  ['lb', defineWords('lb lbs lbm pound pounds libras livres')],
  ['st', defineWords('st stone stones')],
  ['g', defineWords('g gram grams gramm grammes')],
  ['jin', defineWords('斤')],
];

export function findUnit(word: string): FileUnit | undefined {
  return UNIT_WORDS.find(([, words]) => words.has(word))?.[0];
}

/** Returns the one unit that `words` name. Stones with pounds count as stones. */
export function findStatedUnit(words: string[]): FileUnit | undefined {
  const units = new Set(words.flatMap(word => findUnit(word) ?? []));
  if (units.has('st')) units.delete('lb');
  return units.size === 1 ? [...units][0] : undefined;
}

export function hasAnyWord(words: string[], vocabulary: Set<string>): boolean {
  return words.some(word => vocabulary.has(word));
}

const MONTH_NAMES = [
  'january januar jänner janvier enero gennaio janeiro januari января январь',
  'february februar février febrero febbraio fevereiro februari февраля февраль',
  'march märz mrz mars marzo março maart mrt marts марта',
  'april avril abril aprile апреля апрель',
  'may mai mayo maggio maio mei maj мая май',
  'june juni juin junio giugno junho июня июнь',
  'july juli juillet julio luglio julho июля июль',
  'august août agosto augustus augusti августа',
  'september septembre septiembre settembre setembro сентября сентябрь',
  'october oktober octobre octubre ottobre outubro октября октябрь',
  'november novembre noviembre novembro ноября ноябрь',
  'december dezember décembre diciembre dicembre dezembro desember декабря декабрь',
].map(splitWords);

const MIN_MONTH_PREFIX_LENGTH = 3;

// A prefix of two different months, such as "jui", maps to undefined.
const monthsByPrefix = new Map<string, number | undefined>();
MONTH_NAMES.forEach((names, index) => {
  for (const name of names) {
    for (let length = MIN_MONTH_PREFIX_LENGTH; length <= name.length; length++) {
      const prefix = name.slice(0, length);
      const isShared = monthsByPrefix.has(prefix) && monthsByPrefix.get(prefix) !== index + 1;
      monthsByPrefix.set(prefix, isShared ? undefined : index + 1);
    }
  }
});

/** Returns 1 to 12 for a month's name or abbreviation. */
export function findMonth(word: string): number | undefined {
  return monthsByPrefix.get(word);
}
