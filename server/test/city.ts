import { addDays, days } from '@tiffin/core';
import { addArea } from '../src/features/areas/areas';
import { setReviewer } from '../src/features/auth/users';
import { httpClient } from './http';
import { startService, type Service } from './service';

const lunches = [
  'Rajma chawal, salad',
  'Dal fry, jeera rice',
  'Chole, 4 roti',
  'Kadhi pakoda, rice',
  'Sambar rice, poriyal',
  'Veg pulao, raita',
  'Puri, aloo sabzi, kheer',
];
const dinners = [
  'Aloo gobi, 4 roti',
  'Bhindi masala, roti',
  'Khichdi, papad',
  'Paneer bhurji, paratha',
  'Baingan bharta, bhakri',
  'Mixed veg, roti',
  'Dal makhani, rice',
];

/** Lunch and dinner on all seven days. */
export const sampleMenu = days.flatMap((day, index) => [
  { day, meal: 'lunch', text: lunches[index] },
  { day, meal: 'dinner', text: dinners[index] },
]);

export const areaNames = ['College Road', 'Old Town', 'Station Road'];
export const reviewerPhone = '+919000000001';

/** A service in this process, with three areas and a reviewer. */
export async function startCity(options: Parameters<typeof startService>[0] = {}) {
  const service = await startService(options);
  for (const name of areaNames) await addArea(service.ctx, null, name);
  await setReviewer(service.ctx, reviewerPhone, true);
  const lastCode = async (phone: string) =>
    (await service.messagesTo(phone)).findLast(({ vars }) => vars.code)?.vars.code;
  return cityOn({ ...service, lastCode });
}

/** Ways to fill a service through its own routes. */
export async function cityOn<S extends Pick<Service, 'url' | 'ok'> & { clock; lastCode }>(
  service: S,
) {
  const { url, clock, lastCode } = service;
  const { areas } = await service.ok('GET /areas');

  let phones = 0;
  const newPhone = () => `+919800${String((phones += 1)).padStart(6, '0')}`;

  async function signIn(phone = newPhone()) {
    await service.ok('POST /auth/start', { phone });
    const { token, user } = await service.ok('POST /auth/verify', {
      phone,
      code: await lastCode(phone),
    });
    return { ...user, token, ...httpClient(url, token) };
  }

  const reviewer = await signIn(reviewerPhone);

  const listing = (changes = {}) => ({
    name: 'Sample Rasoi',
    contactPhone: newPhone(),
    diet: 'veg',
    areaIds: [areas[0].id],
    priceOneMeal: 3000,
    priceTwoMeal: 5000,
    menu: sampleMenu,
    ...changes,
  });

  /** A kitchen that waits for review, with its owner on a remembered device. */
  async function submittedKitchen(changes = {}) {
    const body = listing(changes);
    const { id, manageCode } = await service.ok('POST /kitchens', body);
    const phone = body.contactPhone;
    const { deviceToken } = await service.ok('POST /kitchens/manage', {
      phone,
      code: manageCode,
      remember: true,
    });
    // Renewed on each call, so that the owner outlasts any move of the clock.
    const token = async () =>
      (await httpClient(url, deviceToken).ok('POST /kitchens/manage/renew')).token;
    const owner = httpClient(url, token);
    async function approve() {
      const { revisionId } = await owner.ok(`GET /kitchens/${id}/manage`);
      await reviewer.ok(`POST /review/kitchens/${id}/approve`, { revisionId });
    }
    return { id, phone, manageCode, deviceToken, listing: body, token, approve, ...owner };
  }

  async function listedKitchen(changes = {}) {
    const kitchen = await submittedKitchen(changes);
    await kitchen.approve();
    return kitchen;
  }

  type Kitchen = Awaited<ReturnType<typeof submittedKitchen>>;
  type Diner = Awaited<ReturnType<typeof signIn>>;

  /** Lunch from tomorrow, unless told otherwise. */
  const requestBody = (kitchen: Kitchen, changes = {}) => ({
    kitchenId: kitchen.id,
    mealsPerDay: 1,
    startDate: addDays(clock.today(), 1),
    areaId: kitchen.listing.areaIds[0],
    addressNotes: 'Room 4, Sample PG',
    ...changes,
  });

  const pendingRequest = (diner: Diner, kitchen: Kitchen, changes = {}) =>
    diner.ok('POST /requests', requestBody(kitchen, changes));

  async function acceptedPlan(diner: Diner, kitchen: Kitchen, changes = {}) {
    const { id } = await pendingRequest(diner, kitchen, changes);
    return kitchen.ok(`POST /requests/${id}/decision`, { decision: 'accept' });
  }

  return {
    ...service,
    areas,
    reviewer,
    newPhone,
    signIn,
    listing,
    submittedKitchen,
    listedKitchen,
    requestBody,
    pendingRequest,
    acceptedPlan,
  };
}

export type City = Awaited<ReturnType<typeof startCity>>;
