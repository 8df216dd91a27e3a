import { formatCoordinates, hasCoordinateSyntax, parseCoordinates } from './coordinates';

describe('parseCoordinates', () => {
  it.each([
    ['51.5, -0.12', 51.5, -0.12],
    ['51.5,-0.12', 51.5, -0.12],
    ['51.5 −0.12', 51.5, -0.12],
    [' (51.5, -0.12) ', 51.5, -0.12],
    ['51,5; -0,12', 51.5, -0.12],
    ['51,5, -0,12', 51.5, -0.12],
    ['３５．０、１３５．７', 35, 135.7],
    ["51°30'N 0°7'W", 51.5, -0.11667],
    ['51°30′18″N, 0°4′32″W', 51.505, -0.07556],
    ['51º30’N0º7’W', 51.5, -0.11667],
    ["33°51.5'S 151°12.9'E", -33.85833, 151.215],
    ["-0°30', 10°", -0.5, 10],
    ['0.12° w 51.5° n', 51.5, -0.12],
    ['N 51.5 W 0.12', 51.5, -0.12],
    ['-90, 180', -90, 180],
  ])('reads %s', (text, lat, lng) => {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(lat, 4),
      lng: expect.closeTo(lng, 4),
    });
  });

  it.each([
    '',
    '51.5',
    'London',
    '91, 0',
    '0, 181',
    "51°60'N 0°7'W",
    '51N 7N',
    '-51S 7E',
    '1, 2, 3',
  ])('refuses "%s"', (text) => {
    expect(parseCoordinates(text)).toBeNull();
  });

  it('reads formatted coordinates back', () => {
    const position = { lat: -33.85678, lng: 151.2153 };

    expect(parseCoordinates(formatCoordinates(position))).toEqual(position);
  });
});

describe('hasCoordinateSyntax', () => {
  it.each([
    ['95, 10', true],
    ["51°30'N", true],
    ['Wesen', false],
    ['Paris 15', false],
  ])('classifies %s', (text, expected) => {
    expect(hasCoordinateSyntax(text)).toBe(expected);
  });
});
