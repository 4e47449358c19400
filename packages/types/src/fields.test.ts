import {
  bytesSchema,
  dateOrInstantSchema,
  emailSchema,
  foldName,
  nameSchema,
  newMemberSchema,
  pairingRequestSchema,
} from '.';

const accepts = (schema, value) => schema.safeParse(value).success;

test('an e-mail address is trimmed and lower-cased', () => {
  expect(emailSchema.parse(' Flat1@Example.ORG ')).toBe('flat1@example.org');
  expect(accepts(emailSchema, 'a@example.org\nBcc: b@example.org')).toBe(false);
});

test('a name is one line of 1 to 60 characters', () => {
  expect(nameSchema.parse(' North\r\n Lot ')).toBe('North Lot');
  expect(accepts(nameSchema, '🚗'.repeat(60))).toBe(true);
  for (const name of [' ', 'x'.repeat(61), 'a\0b', 'a\ud800']) {
    expect(accepts(nameSchema, name)).toBe(false);
  }
});

test('names match whatever their case and accent composition', () => {
  expect(foldName('SU\u0308D ')).toBe(foldName('süd'));
  expect(foldName('STRASSE')).toBe(foldName('Straße'));
  expect(foldName('Sud')).not.toBe(foldName('Süd'));
});

test.each(['00420815', '0042 0815', '0042-0815', ' 0042–0815 '])(
  'the setup code %j keeps its leading zeros',
  (typed) => {
    expect(pairingRequestSchema.shape.setupCode.parse(typed)).toBe('00420815');
  }
);

test.each([
  ['2099-12-31', true],
  ['2099-12-31T18:00+01:00', true],
  ['2099-12-31T18:00:00.000Z', true],
  ['2099-12-31T18:00:00', false],
  ['2099-02-30', false],
  ['01/02/2099', false],
  ['0000-01-01', false],
])('%s as a date: %s', (text, valid) => {
  expect(accepts(dateOrInstantSchema, text)).toBe(valid);
});

test.each([16, 32, 33])('base64 must hold exactly %i bytes', (length) => {
  const fits = (size) =>
    accepts(bytesSchema(length), Buffer.alloc(size).toString('base64'));
  expect([length - 1, length, length + 1].map(fits)).toEqual([
    false,
    true,
    false,
  ]);
});

test('a misspelt limit on a new member is refused', () => {
  const member = { email: 'a@example.org', role: 'user', gates: [] };
  expect(accepts(newMemberSchema, member)).toBe(false);
});
