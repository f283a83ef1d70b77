import { readWeightFile } from '..';

const EXPECTED = ['2025-03-04 70.3', '2025-03-21 69.9'];

function listReadings(text, answers) {
  return readWeightFile(text, answers).readings.map(({ date, kg }) => `${date} ${kg}`);
}

// prettier-ignore
const LAYOUTS = {
  'commas': 'Date,Weight (kg)\n2025-03-04,70.3\n2025-03-21,69.9',
  'semicolons and decimal commas': 'Datum;Gewicht [kg]\r\n04.03.2025;70,3\r\n21.03.2025;69,9\r\n',
  'tabs, newest first': 'FECHA\tPESO KG\n21/3/25\t69,9\n4/3/25\t70,3',
  'aligned spaces': 'Date         Weight (kg)\n2025-03-04   70,3\n2025-03-21   69,9',
  'spaces around a date in words': '4 March 2025 70.3 kg\n21 March 2025 69.9 kg',
  'a typed list': 'My weight\n04/03/2025 - 70.3kg\n21/03/2025: 69.9 kg',
  'a Markdown table': '| Date | kg |\n|---|---|\n| 2025-03-04 | 70.3 |\n| 2025-03-21 | 69.9 |',
  'quoted decimal commas': '\uFEFF"Date","Poids (kg)"\r"4 mars 2025","70,3"\r"21 mars 2025","69,9"',
  'spaces before quotes': '"Date", "Weight (kg)"\n"2025-03-04", "70.3"\n"2025-03-21", "69.9"',
  'Japanese': '日付,体重（kg）\n2025年3月4日,70.3\n2025年3月21日,69.9',
  'an unknown language': 'Dyddiad,Pwysau (kg)\n2025-03-04,70.3\n2025-03-21,69.9',
  'titles and empty rows': 'sep=;\nLog 2025;\n;\nDate;Weight kg\n\n2025-03-04;70.3\n;\n2025-03-21;69.9\nMean;70.1',
  'a unit in the title': '# Unit: lbs\n#date,weight,weight trend\n2025-03-04,155,160\n2025-03-21,154,159',
  'a row of units': 'Date,Weight,Waist\n,lb,in\n2025-03-04,155,31\n2025-03-21,154,31',
  'a unit on each row': 'Date,Weight,Unit\n2025-03-04,155,lbs\n2025-03-21,69.9,KG',
  'no header': '70.3 kg,2025-03-04\n69.9 kg,2025-03-21',
  'grams': 'timestamp,weight grams\n2025-03-04,70300\n2025-03-21,"69,900"',
  'stones in one cell': 'Date,Weight\n2025-03-04,11st 1lb\n2025-03-21,11 stone',
  'stones and pounds in two columns': 'Date,Stone,Lbs\n2025-03-04,11,1\n2025-03-21,11,',
  'stones beside total pounds': 'Date,Stones,Pounds\n2025-03-04,11.07,155\n2025-03-21,11,154',
  'a dash between stones and pounds': 'Date,Weight (st-lb)\n2025-03-04,11-1\n2025-03-21,11-0',
  'year, month and day columns': 'Day,Month,Year,Kg\n4,3,2025,70.3\n21,3,2025,69.9',
  'other masses': 'Time,Lean mass(kg),Goal weight(kg),Weight(kg)\n2025-03-04,55,75,70.3\n2025-03-21,55,75,69.9',
  'daily aggregates': 'Date,Max weight (kg),Average weight (kg)\n2025-03-04,71,70.3\n2025-03-05,,\n2025-03-21,71,69.9',
  'several dates': 'updated,birthday,start_time,weightKg\n2025-05-01,1990-01-01,2025-03-04,70.3\n2025-05-01,1990-01-01,2025-03-21,69.9',
  'dates as headings': 'Time,Weight\n"Mar 4, 2025",\n7:05 AM,70.3 kg\n"Mar 21, 2025",\n9:10 PM,69.9 kg',
  'one row per measurement': 'Day,Metric,Unit,Amount\n2025-03-04,Weight,lbs,155\n2025-03-04,Pulse,bpm,64\n2025-03-05,Lean body mass,kg,55\n2025-03-21,Weight (My scales),kg,69.9',
  'several tables': 'Date,Steps\n2025-03-01,90\n\nBody\nDate,Weight kg\n2025-03-04,70.3\n2025-03-21,69.9\n\nDate,Minutes\n2025-03-22,80',
  'a repeated header': 'Date,Weight kg\n2025-03-04,70.3\nDate,Weight kg\n2025-03-21,69.9',
  'a row of remarks': 'Date,Weight kg\n2025-03-04,70.3\nHoliday,day off\n2025-03-21,69.9',
  'mixed separators': 'Date\tkg\n20250304\t70.3\n20250305\t\n20250321,69.9',
  'joined words': 'startdate,enddate,weightkg,bmi\n2025-03-04,2025-03-05,70.3,22\n2025-03-21,2025-03-22,69.9,22',
  'full-width digits': 'Date,kg\n2025-03-04,７０．３\n２０２５/０３/２１,69.9',
  'a partly filled conversion': 'Date,kg,lb\n2025-03-04,70.3,155\n2025-03-21,,154',
  'a unit only on other masses': 'Date,Weight,Fat mass (lb)\n2025-03-04,155,30\n2025-03-21,154,30',
  'readings beside averages': 'In kg\nDate,Moving average,Recorded\n2025-03-04,71,70.3\n2025-03-21,71,69.9',
  'deleted rows': 'Date,Weight kg,Deleted\n2025-03-04,70.3,false\n2025-03-05,77,true\n2025-03-21,69.9,false',
  'an unclosed quote': 'Date,Weight kg,Note\n2025-03-04,70.3,"tired\n2025-03-21,69.9,',
};

test.each(Object.entries(LAYOUTS))('reads a file with %s', (_name, text) => {
  expect(listReadings(text)).toEqual(EXPECTED);
});

test.each([
  ['2025/3/21', '00:00:00'],
  ['20250321', '00:00:00'],
  ['45737.25', '06:00:00'],
  ['21-Mar-25', '00:00:00'],
  ['Friday, March 21st, 2025', '00:00:00'],
  ['21 de marzo de 2025', '00:00:00'],
  ['21. März 2025 7:05 Uhr', '07:05:00'],
  ['2025. 3. 21. 오후 7:05', '19:05:00'],
  ['21.3.2025 7.05', '07:05:00'],
  ['21/03/2025 7h05', '07:05:00'],
  ['3/21/2025, 12:05:09 AM', '00:05:09'],
  ['Mar 21, 2025 at 7:05\u202fPM', '19:05:00'],
  ['07:05 21/03/2025', '07:05:00'],
  ['07:05 Mar 21, 2025', '07:05:00'],
  ['Fri Mar 21 07:05:09 CET 2025', '07:05:09'],
  ['Fri Mar 21 2025 07:05:09 GMT+0100 (Central European Time)', '07:05:09'],
  ['2025-03-21T23:30:00.123-08:00', '23:30:00'],
  ['2025-03-21T00:00:00Z', '00:00:00'],
])('reads the date "%s"', (dateText, expectedTime) => {
  const { readings } = readWeightFile(`Date,Weight (kg)\n"${dateText}",70`);
  expect(readings.map(reading => reading.at)).toEqual([`2025-03-21T${expectedTime}`]);
});

test.each(['1742558400', '1742558400000'])('reads the Unix time %s as local time', text => {
  const [reading] = readWeightFile(`timestamp,kg\n${text},70`).readings;
  expect(new Date(reading.at).toISOString()).toBe('2025-03-21T12:00:00.000Z');
});

test('reads a half pound written as a fraction', () => {
  expect(readWeightFile('Date,Weight\n2025-03-21,11st 3½').readings[0].enteredValue).toBe(157.5);
});

test('drops a note that is only a placeholder', () => {
  expect(readWeightFile('Date,kg,Remarks\n2025-03-21,70,--').readings[0].note).toBeUndefined();
});

test('reads a separate time column', () => {
  const [reading] = readWeightFile('Date,Time,kg\n2025-03-21,9:15 pm,70').readings;
  expect(reading.at).toBe('2025-03-21T21:15:00');
});

// prettier-ignore
const OPEN_FILES = [
  ['no unit', 'Date,Weight\n2025-03-04,155\n2025-03-21,154', { unit: 'lb' }],
  ['a unit only in a goal', 'Goal 70 kg\nDate,Weight\n2025-03-04,155\n2025-03-21,154', { unit: 'lb' }],
  ['a two-digit year first', 'Date,kg\n25-03-04,70.3\n25-03-21,69.9', { dateOrder: 'yearFirst' }],
  ['two weights', 'Date,Al weight kg,Bo weight kg\n2025-03-04,90,70.3\n2025-03-21,91,69.9', { weightColumn: 2 }],
  ['two dates', 'From,To,kg\n2025-03-01,2025-03-04,70.3\n2025-03-15,2025-03-21,69.9', { dateColumn: 1 }],
  ['two people', 'Time,Name,kg\n2025-03-04,Bo,70.3\n2025-03-05,Al,90\n2025-03-21,Bo,69.9', { person: 'Bo' }],
];

describe.each(OPEN_FILES)('a file with %s', (_name, text, answers) => {
  test('asks, and reads nothing', () => {
    const questions = Object.keys(answers).map(answer => ({ answer }));
    expect(readWeightFile(text)).toMatchObject({ readings: [], questions });
  });

  test('reads once answered', () => {
    expect(listReadings(text, answers)).toEqual(EXPECTED);
  });
});
