import { codeSchema, emailSchema } from './schemas';

test.each([' Ali7@Example.COM ', 'ALİ7@EXAMPLE.COM', 'alı7@example.com', '\u200Fali٧@example.com\n'])(
  'the address %j is ali7@example.com',
  (text) => expect(emailSchema.parse(text)).toBe('ali7@example.com'),
);

test.each(['012 345', ' 012-345\n', '٠١٢٣٤٥', '۰۱۲\u00A0۳۴۵', '\u202A012345\u202C'])(
  'the code %j is 012345',
  (text) => expect(codeSchema.parse(text)).toBe('012345'),
);

test.each(['', '12345', '1234567', '12345a'])('the code %j is invalid', (text) =>
  expect(codeSchema.safeParse(text).success).toBe(false),
);
