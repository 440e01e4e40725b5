import { v7 } from 'uuid';

/** Ids sort in the order that they were made, so one column both orders and pages a list. */
export const newId = (): string => v7();
