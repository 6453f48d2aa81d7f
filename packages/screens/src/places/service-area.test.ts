import { pinAfterGeocoding, positionOfPlace } from '@fsc/domain/places/geocoder';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { gazetteer, geocoder } from './service-area';

async function find(address: string) {
  return (await geocoder.forward(address)).map(({ formattedAddress }) => formattedAddress);
}

/** Types an address a letter at a time, as the form sees it. */
async function pinAfterTyping(address: string, pin = null) {
  let before = [];
  for (let length = 1; length <= address.length; length += 1) {
    const after = await geocoder.forward(address.slice(0, length));
    pin = pinAfterGeocoding(pin, before, after);
    before = after;
  }
  return pin;
}

test.each([
  ['12 Station Rd, thane', 'Thāne, Maharashtra'],
  ['12 station rd THANE(W)-400601', 'Thāne, Maharashtra'],
  ['Shivaji Nagar, Thane West, Maharashtra', 'Thāne, Maharashtra'],
  ['3 North Main Road, Koregaon Park, Pune', 'Pune, Maharashtra'],
  ['Shinde Mala, Jejuri Road, Saswad', 'Sāsvad, Pune, Maharashtra'],
  ['Chakan, off Nashik Highway', 'Chākan, Pune, Maharashtra'],
  ['22 Station Road, Talegaon Dabhade', 'Talegaon Dābhāde, Pune, Maharashtra'],
  ['Sector 17, Navi Mumbai', 'Navi Mumbai, Thane, Maharashtra'],
  ['Main Bazaar, Dehu Rd', 'Dehu Road, Pune, Maharashtra'],
  ['Bazaar Peth, Khed, Dist. Ratnagiri', 'Khed, Ratnagiri, Maharashtra'],
  ['khed pune', 'Khed, Pune, Maharashtra'],
])('"%s" finds %s', async (address, town) => {
  expect(await find(address)).toEqual([town]);
});

test('a shared name offers each town with its district', async () => {
  expect(await find('Near the temple, Khed')).toEqual([
    'Khed, Pune, Maharashtra',
    'Khed, Ratnagiri, Maharashtra',
  ]);
  expect(await find('Jalgaon')).toEqual([
    'Jalgaon, Jalgaon, Maharashtra',
    'Jalgaon, Ratnagiri, Maharashtra',
  ]);
});

test.each(['', ' , ', 'Penthouse 4', '5 Pune Road', 'Mumbai-Pune Highway', '__proto__'])(
  '"%s" finds nothing',
  async (address) => {
    expect(await find(address)).toEqual([]);
  },
);

test('every town is found by its own address', async () => {
  for (const { formattedAddress } of gazetteer.addresses) {
    expect(await find(formattedAddress)).toContain(formattedAddress);
  }
});

test('the pin follows the address as it is typed, and waits where the name is shared', async () => {
  const [saswad] = await geocoder.forward('Saswad');
  expect(await pinAfterTyping('Jejuri Road, Saswad')).toEqual(positionOfPlace(saswad));
  expect(await pinAfterTyping('Pune Road, Khed')).toBeNull();
});

test('no address moves a pin that someone placed', async () => {
  const placed = { lat: 18.50741, lng: 73.81772 };
  const towns = fc.constantFrom(...gazetteer.addresses.map((place) => place.formattedAddress));
  await fc.assert(
    fc.asyncProperty(fc.string(), towns, async (street, town) => {
      expect(await pinAfterTyping(`${street}, ${town}`, placed)).toBe(placed);
    }),
    { seed: 1, numRuns: 50 },
  );
});
