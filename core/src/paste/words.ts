import { matchKey } from '../text';
import type { Day, Meal } from '../vocabulary';

// Model-labelled: English, Hindi, Marathi and Bengali, in their scripts and in Latin letters.

/** From each comma-separated spelling, as a `matchKey`, to what it means. */
export const wordList = <Meaning extends string>(
  spellings: Record<Meaning, string>,
): Map<string, Meaning> =>
  new Map(
    (Object.keys(spellings) as Meaning[]).flatMap((meaning) =>
      spellings[meaning].split(',').map((word): [string, Meaning] => [matchKey(word), meaning]),
    ),
  );

export const dayWords = wordList<Day>({
  mon: 'monday, mon, somvar, somwar, सोमवार, सोम, সোমবার, সোম',
  tue: 'tuesday, tues, tue, mangalvar, mangalwar, मंगलवार, मंगळवार, मंगल, मंगळ, মঙ্গলবার, মঙ্গল',
  wed: 'wednesday, weds, wed, budhvar, budhwar, बुधवार, बुध, বুধবার, বুধ',
  thu: 'thursday, thurs, thur, thu, guruvar, guruwar, गुरुवार, गुरूवार, बृहस्पतिवार, वीरवार, गुरु, गुरू, বৃহস্পতিবার, বৃহস্পতি, বৃহঃ',
  fri: 'friday, fri, shukravar, shukrawar, शुक्रवार, शुक्र, শুক্রবার, শুক্র',
  sat: 'saturday, sat, shanivar, shaniwar, शनिवार, शनि, शनी, শনিবার, শনি',
  sun: 'sunday, sun, ravivar, raviwar, रविवार, इतवार, रवि, रवी, রবিবার, রোববার, রবি',
});

export const mealWords = wordList<Meal>({
  breakfast: `breakfast, break fast, bfast, b'fast, bf, b, morning, nashta, nasta, नाश्ता, नाष्टा, नास्ता, सुबह,
    सुबह का नाश्ता, न्याहारी, सकाळ, सकाळी, ब्रेकफास्ट, জলখাবার, প্রাতরাশ, সকাল, সকালে, সকালের খাবার, ব্রেকফাস্ট`,
  lunch: `lunch, l, afternoon, noon, dopahar, लंच, दोपहर, दोपहर का खाना, दोपहर का भोजन, दुपार, दुपारी,
    दुपारचे जेवण, দুপুর, দুপুরে, দুপুরের খাবার, মধ্যাহ্নভোজ, লাঞ্চ`,
  dinner: `dinner, d, night, supper, raat, डिनर, रात, रात का खाना, रात का भोजन, रात्रि, रात्र, रात्री,
    रात्रीचे जेवण, রাত, রাতে, রাত্রি, রাতের খাবার, নৈশভোজ, ডিনার`,
});

/** A pattern for any of the words, longest first so that none is cut short. */
export const anyOf = (words: Iterable<string>): string =>
  `(?:${[...words].sort((a, b) => b.length - a.length).join('|')})`;
