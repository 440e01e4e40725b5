import { addArea } from '../features/areas/areas';
import { listReviewers, setReviewer } from '../features/auth/users';
import { OperatorError } from '../operator-error';
import { operate } from './environment';

export const addReviewer = (phone: string): Promise<void> =>
  operate(async (ctx) => {
    await setReviewer(ctx, phone, true);
    console.log(`${phone} is a reviewer of the ${ctx.settings.mode} service.`);
  });

export const removeReviewer = (phone: string): Promise<void> =>
  operate(async (ctx) => {
    if (!(await listReviewers(ctx)).includes(phone))
      throw new OperatorError(`${phone} is not a reviewer.`);
    await setReviewer(ctx, phone, false);
    console.log(`${phone} is no longer a reviewer.`);
  });

export const printReviewers = (): Promise<void> =>
  operate(async (ctx) => {
    for (const phone of await listReviewers(ctx)) console.log(phone);
  });

export const createArea = (name: string): Promise<void> =>
  operate(async (ctx) => {
    await addArea(ctx, null, name);
    console.log(`Added ${name} to the ${ctx.settings.mode} service.`);
  });
