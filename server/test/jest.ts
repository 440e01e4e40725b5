import { startCity, type City } from './city';

const cleanUps: (() => unknown)[] = [];
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

export const afterTest = (cleanUp: () => unknown) => void cleanUps.push(cleanUp);

/** A city that stops when its test ends. */
export async function newCity(options?: Parameters<typeof startCity>[0]): Promise<City> {
  const city = await startCity(options);
  afterTest(city.stop);
  return city;
}

/** A city with one listed kitchen and one diner. */
export async function newKitchen(listing = {}, options?: Parameters<typeof startCity>[0]) {
  const city = await newCity(options);
  return { city, kitchen: await city.listedKitchen(listing), diner: await city.signIn() };
}

/** An answer in brief, such as `200`, `409 not_pending` or `400 startDate:date_invalid`. */
export async function outcome(call: Promise<{ status: number; body }>) {
  const { status, body } = await call;
  const faults = Object.entries(body.fields ?? {}).map((fault) => fault.join(':'));
  return [status, ...(faults.length > 0 ? faults : body.code ? [body.code] : [])].join(' ');
}

/** How many of `count` simultaneous calls had each outcome. */
export async function race(
  count: number,
  call: (index: number) => Promise<{ status: number; body }>,
) {
  const outcomes = await Promise.all(
    Array.from({ length: count }, (_, index) => outcome(call(index))),
  );
  return Object.fromEntries(
    [...new Set(outcomes)].map((one) => [one, outcomes.filter((other) => other === one).length]),
  );
}

export const templatesTo = async (city: City, phone: string) =>
  (await city.messagesTo(phone)).filter(({ vars }) => !vars.code).map(({ template }) => template);
