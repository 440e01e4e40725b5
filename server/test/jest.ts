import { startCity, type City } from './city';

export { outcome, race } from './outcomes';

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

export const templatesTo = async (city: City, phone: string) =>
  (await city.messagesTo(phone)).filter(({ vars }) => !vars.code).map(({ template }) => template);
