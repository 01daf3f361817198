import { SAME_PHRASES } from './vocabulary';
import { isCommon, isNumbered, numberSaidAs, plainWords, soundOf, spellingOf, wordsForNumber } from './words';

const RENAMED_CITIES = `
  mumbai/bombay chennai/madras kolkata/calcutta bengaluru/bangalore pune/poona gurugram/gurgaon
  prayagraj/allahabad varanasi/banaras/benares/kashi vadodara/baroda kochi/cochin/ernakulam
  thiruvananthapuram/trivandrum kozhikode/calicut thrissur/trichur kollam/quilon alappuzha/alleppey
  kannur/cannanore palakkad/palghat mysuru/mysore mangaluru/mangalore belagavi/belgaum hubballi/hubli
  kalaburagi/gulbarga ballari/bellary vijayapura/bijapur shivamogga/shimoga tumakuru/tumkur hosapete/hospet
  chikkamagaluru/chikmagalur puducherry/pondicherry/pondy visakhapatnam/vizag/waltair vijayawada/bezawada
  rajamahendravaram/rajahmundry tiruchirappalli/trichy thoothukudi/tuticorin thanjavur/tanjore
  udhagamandalam/ooty coimbatore/kovai shimla/simla guwahati/gauhati kanpur/cawnpore jalandhar/jullundur
  panaji/panjim margao/madgaon nashik/nasik ahmedabad/amdavad aurangabad/sambhajinagar/chhatrapati_sambhajinagar
  osmanabad/dharashiv ahmednagar/ahmadnagar/ahilyanagar hoshangabad/narmadapuram ayodhya/faizabad
  bardhaman/burdwan brahmapur/berhampur delhi/dilli kadapa/cuddapah mohali/sas_nagar
  port_blair/sri_vijaya_puram`;

const cityNames = new Map(
  RENAMED_CITIES.trim()
    .split(/\s+/)
    .map((group) => group.replaceAll('_', ' ').split('/'))
    .flatMap((names) => names.map((name) => [name, names] as const)),
);

/** The name again, with each other name of the city that it begins with. */
export function withOtherCityNames(words: string[]): string[][] {
  const length = cityNames.has(words.slice(0, 2).join(' ')) ? 2 : 1;
  const city = words.slice(0, length).join(' ');
  return (cityNames.get(city) ?? [])
    .filter((other) => other !== city)
    .map((other) => [...other.split(' '), ...words.slice(length)]);
}

const samePhrases = SAME_PHRASES.trim()
  .split('\n')
  .map((line) => line.split(',').map(plainWords).map(spellingOf));

/** "CHC Bassi" gives "community health centre bassi". */
export function withOtherPhrases(words: string[]): string[][] {
  const sounds = words.map(soundOf);
  return samePhrases.flatMap((phrases) =>
    phrases.flatMap((phrase) => {
      const from = sounds.indexOf(phrase.sounds[0]!);
      if (from < 0 || phrase.sounds.some((sound, at) => sounds[from + at] !== sound)) return [];
      return phrases.map((other) => words.toSpliced(from, phrase.words.length, ...other.words));
    }),
  );
}

/** "Bais Godam" gives "22 godam", and the other way. */
export function withOtherNumerals([first = '', ...rest]: string[]): string[][] {
  if (rest.length === 0 || isNumbered(soundOf(rest[0]!))) return [];
  const digits = numberSaidAs(soundOf(first));
  return (digits ? [digits] : wordsForNumber(first)).map((numeral) => [numeral, ...rest]);
}

const MOST_INITIALS = 5;
const UNSPOKEN = new Set(['of', 'and', 'the', 'for', 'dr']);
/** Initials count these as words even where the name runs them on: Sawai Mansingh is SMS. */
const RUN_ON = /^(.{3,})(singh|lal|nath|prakash|manohar)$/;

function initialsOf(words: string[]): string {
  return words.map((word) => word.charAt(0)).join('');
}

/** "King Edward Memorial Hospital" gives "kem hospital", "kemh" and "kemh hospital". The initials come first. */
export function initialisms(name: string[]): string[][] {
  const spoken = name.filter((word) => !UNSPOKEN.has(word));
  if (spoken.some((word) => /\d/.test(word))) return [];
  const parted = spoken.flatMap((word) => RUN_ON.exec(word)?.slice(1) ?? word);
  return (parted.length > spoken.length ? [spoken, parted] : [spoken]).flatMap((words) => {
    return [
      ...words.flatMap((word, at) =>
        at >= 2 && at <= MOST_INITIALS && isCommon(soundOf(word))
          ? [[initialsOf(words.slice(0, at)), ...words.slice(at)]]
          : [],
      ),
      ...words.flatMap((word, at) =>
        at >= 2 && at < MOST_INITIALS && word === 'hospital'
          ? [[initialsOf(words.slice(0, at + 1)), word]]
          : [],
      ),
      ...(words.length >= 3 ? [[initialsOf(words)]] : []),
    ];
  });
}
