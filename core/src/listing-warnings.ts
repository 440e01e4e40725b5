import { mealsServed, type MenuEntry } from './menu';
import { largestPlan, type Offer } from './offers';
import { betweenWords, matchKey } from './text';
import type { Diet } from './vocabulary';

const words = (list: string): Set<string> => new Set(matchKey(list).split(' '));

// Model-labelled: English, Hindi, Marathi and Bengali, in their scripts and in Latin letters.
const nonVegWords = words(`
  egg eggs omelette omelet omlet chicken mutton meat lamb beef pork fish prawn prawns shrimp crab
  keema kheema anda ande murg murgh murgi gosht machli machhli macher machher maach mangsho kombdi
  surmai pomfret bangda rohu katla ilish chingri
  अंडा अंडे अंडी अण्डा अण्डे एग आमलेट ऑमलेट चिकन मटन मटण मांस मीट गोश्त मछली मच्छी मासे मासा फिश
  झींगा कोळंबी मुर्ग मुर्गा मुर्गी कोंबडी कीमा खिमा सुरमई पापलेट बांगडा
  ডিম ডিমের এগ অমলেট চিকেন মাটন মাংস মাংসের মুরগি মুরগির খাসি খাসির মাছ মাছের চিংড়ি ইলিশ রুই কাতলা কিমা`);
// "Soya keema" and "egg free" name no meat.
const clearsNextWord = words('no without veg soya soy mock बिना सोया वेज व्हेज সয়া ভেজ');
const clearsPreviousWord = words('free less plant रहित ছাড়া');

export function namesNonVeg(dish: string): boolean {
  return matchKey(dish)
    .replace(/non[ -]?veg/g, '')
    .split(/[,;+/&|]/)
    .some((item) =>
      item
        .split(betweenWords)
        .some(
          (word, index, all) =>
            nonVegWords.has(word) &&
            !clearsNextWord.has(all[index - 1] ?? '') &&
            !clearsPreviousWord.has(all[index + 1] ?? ''),
        ),
    );
}

export interface ListingWarnings {
  /** Dishes of a veg kitchen that name egg, meat or fish. */
  nonVegDishes: MenuEntry[];
  /** A plan has more meals than the menu serves. */
  planExceedsMenu: boolean;
}

/** What the owner and the reviewer should look at twice. None of it blocks a listing. */
export const listingWarnings = (listing: Offer & { diet?: Diet }): ListingWarnings => ({
  nonVegDishes:
    listing.diet === 'veg' ? listing.menu.filter((entry) => namesNonVeg(entry.text)) : [],
  planExceedsMenu: largestPlan(listing) > mealsServed(listing.menu).length,
});
