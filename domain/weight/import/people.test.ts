import { readWeightFile } from '..';

function listWeights(text, answers) {
  return readWeightFile(text, answers).readings.map(reading => reading.kg);
}

function createTwoRowFile(header, [first, second] = ['A', 'B']) {
  return `Date,${header},Weight (kg)\n2025-03-04,${first},70.3\n2025-03-21,${second},69.9`;
}

// prettier-ignore
test.each([
  'User', 'USERID', 'user_id', 'User No.', 'Scale user', 'Profile', 'profilename', 'Person', 'Name',
  'Last name', 'firstname', 'Family Members', 'Account e-mail', 'Client', 'Sex', 'Benutzername',
  'Profil', "Nom d'utilisateur", '用户', 'ID',
])('two rows of similar weight with different values under "%s" are not merged', header => {
  expect(readWeightFile(createTwoRowFile(header))).toMatchObject({
    readings: [],
    needs: ['columns'],
    questions: [{ answer: 'person', choices: ['A', 'B'] }],
  });
});

// prettier-ignore
const SHARED_FILES = [
  ['numbered users', 'Date,User,kg\n2025-03-04,1,70\n2025-03-21,2,71', ['1', '2']],
  ['a name only on the guest', 'Date,User,kg\n2025-03-04,,70\n2025-03-21,Guest,71', ['', 'Guest']],
  ['a weight for only one of two people', 'Date,User,kg\n2025-03-04,Bo,70\n2025-03-21,Al,n/a', ['Bo', 'Al']],
  ['an id that repeats once', 'ID,Date,kg\n7,2025-03-04,70\n8,2025-03-05,71\n8,2025-03-21,71', ['7', '8']],
  ['one id for each of three people', 'ID,Date,kg\n1,2025-03-04,70\n2,2025-03-04,91\n3,2025-03-04,55', ['1', '2', '3']],
  ['a shared first name', 'First name,Last name,Date,kg\nAl,Lee,2025-03-04,70\nAl,Roy,2025-03-05,71\nBo,Lee,2025-03-06,72', ['Al · Lee', 'Al · Roy', 'Bo · Lee']],
  ['no header', '2025-03-04,Bo,70 kg\n2025-03-21,Al,90 kg', ['Bo', 'Al']],
  ['a header in an unknown language', 'Dyddiad,Enw,Pwysau (kg)\n2025-03-04,Bo,70\n2025-03-21,Al,90', ['Bo', 'Al']],
  ['a name above each table', 'Name: Bo\nDate,kg\n2025-03-04,70\nName,Al\nDate,kg\n2025-03-21,71', ['Bo', 'Al']],
  ['one row per measurement', 'Date,Profile,Metric,Value,Unit\n2025-03-04,Bo,Weight,70,kg\n2025-03-04,Cy,Pulse,64,bpm\n2025-03-21,Al,Weight,71,kg', ['Bo', 'Al']],
];

describe.each(SHARED_FILES)('a shared file with %s', (_name, text, choices) => {
  test('asks whose readings to take', () => {
    expect(readWeightFile(text).questions).toEqual([{ answer: 'person', choices }]);
  });

  test("gives only the chosen person's readings", () => {
    expect(listWeights(text, { person: choices[0] })).toEqual([70]);
  });
});

test("another person's line is listed with its reason", () => {
  expect(readWeightFile(createTwoRowFile('User'), { person: 'A' }).problems).toEqual([
    { line: 3, message: "another person's reading" },
  ]);
});

test('ownsAllReadings keeps the readings of a renamed profile', () => {
  expect(listWeights(createTwoRowFile('Profile'), { ownsAllReadings: true })).toEqual([70.3, 69.9]);
});

test("a row with only a time takes the date of another person's row above it", () => {
  const text = 'Date,Time,User,kg\n2025-03-04,7:00,Bo,70\n2025-03-21,7:00,Al,90\n,7:10,Bo,69';
  const { readings } = readWeightFile(text, { person: 'Bo' });
  expect(readings.map(reading => reading.date)).toEqual(['2025-03-04', '2025-03-21']);
});

// prettier-ignore
test.each([
  ['one name', createTwoRowFile('Name', ['Bo', 'Bo'])],
  ['one name in two spellings', createTwoRowFile('Name', ['Zo\u00eb', 'ZOE\u0308.'])],
  ['one name and a footer', `${createTwoRowFile('Name', ['Bo', 'Bo'])}\nMean,,70.1`],
  ['several lines about one person', `Name: Bo\nUser ID: 7\n${createTwoRowFile('Note')}`],
  ['two devices', createTwoRowFile('Device name')],
  ['notes by the user', createTwoRowFile('User notes')],
  ['a flag for manual entries', createTwoRowFile('WasUserEntered', ['1', ''])],
  ['row ids', 'id,Date,kg\n1,2025-03-04,70.3\n2,2025-03-05,70.1\n3,2025-03-21,69.9'],
  ['two sources in different units', 'Date,Source,Weight,Unit\n2025-03-04,Scale,155,lb\n2025-03-21,Manual,69.9,kg'],
])("one person's file with %s asks nothing", (_name, text) => {
  expect(listWeights(text)).toEqual(expect.arrayContaining([70.3, 69.9]));
});
