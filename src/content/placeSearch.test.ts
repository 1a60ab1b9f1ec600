import { searchPlaces } from './placeSearch';

test.each([
  ['an exact city before partly matching districts', 'sam', 'turkey', 'Şam'],
  ['a district from the world list', 'igdir', 'world', 'Iğdır'],
  ['a city by its international name', 'vienna', 'turkey', 'Viyana'],
])('finds %s', (_description, query, scope, expectedName) => {
  expect(searchPlaces(query, scope)[0].name.tr).toBe(expectedName);
});

test.each([
  ['turkey', 'district'],
  ['world', 'city'],
])('among equal matches, scope %s puts a %s first', (scope, expectedKind) => {
  expect(searchPlaces('ber', scope)[0].kind).toBe(expectedKind);
});
