import { findLabValues } from './findLabValues';

function listStatuses(text) {
  return findLabValues(text).map(({ status }) => status);
}

test.each([
  ['Haemoglobin  98  g/L  115 - 165', 'Haemoglobin', '98', 'low'],
  ['Haemoglobin 98 115-165 g/L', 'Haemoglobin', '98', 'low'],
  ['Haemoglobin (115–165) 130 g/L', 'Haemoglobin', '130', 'inRange'],
  ['Haemoglobin (g/L)\t115\t115 to 165', 'Haemoglobin (g/L)', '115', 'inRange'],
  ['3. Albumin: 31 g/L [Ref: 35-50]', 'Albumin', '31', 'low'],
  ['Hämoglobin 10,9 g/dl 12,0 - 16,0', 'Hämoglobin', '10,9', 'low'],
  ['Platelets 512 10^9/L 150-400', 'Platelets', '512', 'high'],
  ['Platelets 312 x 10 9/L 150-400', 'Platelets', '312', 'inRange'],
  ['Platelets 312 109/L 150-400', 'Platelets', '312', 'inRange'],
  ['Platelets 312×10⁹/L (150-400)', 'Platelets', '312', 'inRange'],
  ['Platelets 512 10M9/L 150-400', 'Platelets', '512', 'high'],
  ['Neutrophils 44 % 40-75', 'Neutrophils', '44', 'inRange'],
  ['Ferritin 4.4 ug/L 15-150', 'Ferritin', '4.4', 'low'],
  ['Creatinine 420 H umol/L 60-110', 'Creatinine', '420', 'high'],
  ['Vitamin A 1.9 umol/L 1.1-2.8', 'Vitamin A', '1.9', 'inRange'],
  ['Albumin 12/03/2026 31 g/L 35-50', 'Albumin', '31', 'low'],
  ['RBC 3.6 10*12/L 3.8-5.8', 'RBC', '3.6', 'low'],
  ['WBC 11.9 High x10E3/uL 3.4-10.8', 'WBC', '11.9', 'high'],
  ['Leukozyten 10 /nl 4 - 10', 'Leukozyten', '10', 'inRange'],
  ['Vitamin B12 150 ng/L 200-900', 'Vitamin B12', '150', 'low'],
  ['Vitamin B 12 450 ng/L 200-900', 'Vitamin B 12', '450', 'inRange'],
  ['25-OH Vitamin D 62 nmol/L >50', '25-OH Vitamin D', '62', 'inRange'],
  ['Vitamin D, 25-Hydroxy 18.2 ng/mL 30.0-100.0', 'Vitamin D, 25-Hydroxy', '18.2', 'low'],
  ['CA 19-9 12 U/mL <37', 'CA 19-9', '12', 'inRange'],
  ['HbA1c 6.1 % 4.0-5.6', 'HbA1c', '6.1', 'high'],
  ['6-TGN 180 pmol/8x10^8 RBC 235-450', '6-TGN', '180', 'low'],
  ['eGFR >90 mL/min/1.73 m2 >60', 'eGFR', '>90', 'inRange'],
  ['eGFR 60 mL/min/1.73m2 > OR = 60', 'eGFR', '60', 'inRange'],
  ['CRP <5 mg/L <5', 'CRP', '<5', 'inRange'],
  ['CRP <5 mg/L 0-10', 'CRP', '<5', 'inRange'],
  ['CRP 5 mg/L <5', 'CRP', '5', 'high'],
  ['CRP 5 mg/L up to 5', 'CRP', '5', 'inRange'],
  ['Ferritin <5 µg/L 15-150', 'Ferritin', '<5', 'low'],
  ['Calprotectin >1800 ug/g <50', 'Calprotectin', '>1800', 'high'],
  ['WBC 12,500 /uL 4,500-11,000', 'WBC', '12,500', 'high'],
  ['Leucocytes  12 500 /mm3  4 000 à 10 000', 'Leucocytes', '12 500', 'high'],
  ['Ferritin 1.250,5 ng/ml 15-150', 'Ferritin', '1.250,5', 'high'],
  ['Platelets 90,000 /cumm 1,50,000-4,00,000', 'Platelets', '90,000', 'low'],
  ['Haematocrit 0.412 L/L 0.370-0.470', 'Haematocrit', '0.412', 'inRange'],
  ['Base excess -3.1 mmol/L -2.0 - 2.0', 'Base excess', '-3.1', 'low'],
  ['INR 1.1 0.8-1.2', 'INR', '1.1', 'inRange'],
  ['ESR 38 H mm/h', 'ESR', '38', 'high'],
  ['Ferritin 9L ug/L', 'Ferritin', '9', 'low'],
  ['Ferritin L 9 ug/L 15-150', 'Ferritin', '9', 'low'],
  ['Ferritin * 9 ug/L 15-150', 'Ferritin', '9', 'low'],
  ['Folate 7.2 ug/L', 'Folate', '7.2', 'noRange'],
])('reads "%s"', (line, name, value, status) => {
  expect(findLabValues(line)).toMatchObject([{ name, status, reading: { value } }]);
});

test.each([
  ['a current and a previous result', 'Haemoglobin 98 120 g/L 115-165'],
  ['two ranges', 'Haemoglobin 125 g/L M 130-170 F 115-165'],
  ['a legend of limits', 'Calprotectin 90 ug/g <50 normal >120 high'],
  ['a limit that straddles the range', 'CRP <5 mg/L <3'],
  ['a flag that contradicts the numbers', 'Haemoglobin 139 L g/L 115-165'],
  ['a lost decimal point', 'Haemoglobin 109 g/dL 11.5-16.5'],
  ['a lost decimal point after zero', 'Eosinophils 05 10^9/L 0-0.6'],
  ['lost decimal points in the range', 'Potassium 4.1 mmol/L 35-53'],
  ['lost decimal points in the range of a rarer test', 'Zinc 14.2 umol/L 107-245'],
  ['lost decimal points throughout', 'White cell count 71 x109L 40-110'],
  ['a lost digit', 'Albumin 2 g/L 35-50'],
  ['a stray hyphen', 'Ferritin -130 ug/L 15-150'],
  ['a lost value and unit', 'Ferritin  15-150'],
  ['a lost comparator', 'eGFR >90 (60) mL/min'],
  ['a stray letter in the value column', 'White cell count  y 0  x10^9/L  4.0-11.0'],
  ['a reversed range', 'Haemoglobin 12.9 g/dL 115-16.5'],
  ['a letter among the digits', 'Haemoglobin 1O9 g/L 115-165'],
  ['a letter as the last digit', 'Haemoglobin 13O g/L 115-165'],
  ['a symbol as the first digit', 'Albumin §8 g/L 35-50'],
  ['different units', 'Haemoglobin 13.1 g/dL 115-165 g/L'],
  ['a separator that may be decimal or thousands', 'Calprotectin 1,250 ug/g <50'],
  ['a missing value', 'Ferritin pending ug/L 15-150'],
  ['a missing name', '98 g/L 115-165'],
])('marks a line with %s as unclear', (_description, line) => {
  expect(listStatuses(line)).toEqual(['unclear']);
});

test.each([
  ['Potassium 4.1 mmol/L 3.5-5.3', 'high'],
  ['Kalium 4,1 mmol/L 3,5-5,3', 'inRange'],
])('the decimal mark of "%s" makes 1,250 %s', (otherLine, expected) => {
  expect(listStatuses(`Calprotectin 1,250 ug/g <50\n${otherLine}`)[0]).toBe(expected);
});

test.each([
  'Collected: 12/03/2026 09:15',
  'DOB 04-07-1990  NHS 943 476 5919',
  'Tel (020) 794-6012',
  'Page 1 of 2',
  'Found 12 polyps measuring 3-5 mm in the sigmoid colon.',
  'Inflammation from 10 to 25 cm. Mayo score 2.',
  'Repeat in 2-3 years.',
])('finds no result in "%s"', line => {
  expect(findLabValues(line)).toEqual([]);
});
