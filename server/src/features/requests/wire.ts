import { planSizes, requestStatuses } from '@tiffin/core';
import * as v from 'valibot';
import {
  date,
  flag,
  instant,
  integer,
  meal,
  named,
  next,
  optionalText,
  text,
} from '../../http/wire';

export const requestView = named(
  'Request',
  v.object({
    id: text,
    userId: v.pipe(optionalText, v.description('Null for a regular')),
    kitchenId: text,
    kitchenName: text,
    kitchenPhone: text,
    kitchenListed: flag,
    name: text,
    dinerPhone: optionalText,
    mealsPerDay: v.picklist(planSizes),
    meals: v.array(meal),
    monthlyPrice: v.pipe(v.nullable(integer), v.description('Null for a regular')),
    startDate: date,
    lastDay: v.nullable(date),
    areaId: text,
    areaName: text,
    addressNotes: optionalText,
    status: v.picklist(requestStatuses),
    declineReason: optionalText,
    replacesId: v.pipe(optionalText, v.description('The plan that this one takes over from')),
    createdAt: instant,
    updatedAt: instant,
  }),
);
export type RequestView = v.InferOutput<typeof requestView>;

export const requestPage = v.object({ requests: v.array(requestView), next });
export type RequestPage = v.InferOutput<typeof requestPage>;
