import type { Meal } from '@tiffin/core';
import type { IconName } from '../ui/icon';

export const mealIcons: Record<Meal, IconName> = {
  breakfast: 'sunrise',
  lunch: 'sun',
  dinner: 'moon',
};
