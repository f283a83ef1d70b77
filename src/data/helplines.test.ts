import { toDialString } from '../helpers/phone.helper';
import { HELPLINES_BY_COUNTRY } from './helplines';

test('61 countries are covered', () => {
  expect(Object.keys(HELPLINES_BY_COUNTRY)).toHaveLength(61);
});

test.each(Object.entries(HELPLINES_BY_COUNTRY))(
  '%s has an ambulance and a helpline that can be dialled',
  (_code, { emergencyNumbers, lines }) => {
    expect(emergencyNumbers[0]).toMatch(/^\d{3,5}$/);
    expect(toDialString(lines[0].phone)).toMatch(/^\*?\d{3,11}$/);
  },
);

test("Chile's number keeps its star when dialled", () => {
  expect(toDialString(HELPLINES_BY_COUNTRY.CL.lines[0].phone)).toBe('*4141');
});

test.each(['AU', 'CA', 'GB', 'IE', 'NZ', 'US'])(
  'the main line of %s is listed as open all night',
  code => {
    expect(HELPLINES_BY_COUNTRY[code].lines[0].hours).toBe('24/7');
  },
);
