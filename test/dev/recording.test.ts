import { parseRecording } from '../../dev/simulator/recording';

const FIX = {
  ts: new Date('2027-03-10T12:00:00Z'),
  lat: -34.6,
  lng: -58.4,
  speedKmh: 42.5,
};

test.each([
  ['commas', 'ts,lat,lng,speedKmh\n2027-03-10T12:00:00Z,-34.6,-58.4,42.5\n'],
  [
    'semicolons and decimal commas',
    'ts;lat;lng;speedKmh\r\n2027-03-10T12:00:00Z;-34,6;-58,4;42,5\r\n',
  ],
  [
    'a byte order mark, spaces and capitals',
    '\uFEFFLNG, Lat, TS, Speed_kmh\n-58.4, -34.6, 2027-03-10 09:00:00-03:00, 42.5',
  ],
  [
    'a title and blank rows',
    'Route 9\n\nts,lat,lng,speedKmh\n,,,\n2027-03-10T12:00:00Z,-34.6,-58.4,42.5\n\n',
  ],
])('a recording with %s gives the same fix', (_description, text) => {
  expect(parseRecording(text)).toEqual([FIX]);
});

test('fixes are sorted by time', () => {
  const fixes = parseRecording(
    'ts,lat,lng\n2027-03-10T12:00:05Z,2,0\n2027-03-10T12:00:00Z,1,0',
  );
  expect(fixes.map(fix => fix.lat)).toEqual([1, 2]);
});

test('an invalid value is reported with its line and column', () => {
  expect(() =>
    parseRecording('Title\nts,lat,lng\n2027-03-10T12:00:00Z,95,0'),
  ).toThrow(/^line 3: lat/);
});

test('a file without the required columns is refused', () => {
  expect(() => parseRecording('time,x,y\n1,2,3')).toThrow(
    'no line has the columns ts, lat, lng',
  );
});
