import {parseCoordinates} from '../../src/domain/coordinates';

it.each([
  ['11.05, 76.07', 11.05, 76.07],
  ['11.05,76.07', 11.05, 76.07],
  [' (11.05 76.07)\n', 11.05, 76.07],
  ['11, 76', 11, 76],
  ['-6,2, 106,8', -6.2, 106.8],
  ['−6,2; 106,8', -6.2, 106.8],
  ['33.45° s, 70.67° w', -33.45, -70.67],
  ['11°03\'00.0"N 76°04\'12.0"E', 11.05, 76.07],
  ['\u200f٢١٫٤٢، ٣٩٫٨٣', 21.42, 39.83],
])('parses %j', (text, latitude, longitude) => {
  expect(parseCoordinates(text)).toEqual({latitude, longitude});
});

it.each([
  '',
  '11.05',
  '11,76',
  '11.05, 76.07, 15',
  '91, 76',
  '11, 181',
  '76.07 E, 11.05 N',
  "11°75'N 76°04'E",
  '12 School Road 5',
  'https://maps.example.org/7a2',
])('rejects %j', text => {
  expect(parseCoordinates(text)).toBeNull();
});
