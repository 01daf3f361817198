// What callers say, in English, Hinglish and Hindi. Spellings that sound alike need not be listed.

/** Each line is one word, then the other ways of writing or saying it. */
export const SAME_WORDS = `
  road rd marg salai rod sarani sadak मार्ग सड़क
  hospital hosp hospitals hsptl hspl aspatal haspatal chikitsalaya chikitsalay rugnalaya अस्पताल हॉस्पिटल
  dispensary davakhana डिस्पेंसरी
  eye aankh aankhon netra आंख आँख आंखों आँखों
  emergency इमरजेंसी
  clinic क्लिनिक
  health swasthya
  primary prathmik prathamik
  community samudayik
  dental daant daanton दांत दाँत
  children childrens bachchon bacchon bachho बच्चों
  nagar ngr
  colony col clny कॉलोनी
  station stn tesan स्टेशन
  railway rly रेलवे
  junction jn jct जंक्शन
  market mkt bazar
  sector sec sect सेक्टर
  phase फेज
  number no num नंबर नं
  extension ext extn vistar एक्सटेंशन
  scheme yojana yojna स्कीम
  apartment apt apts apartments अपार्टमेंट
  building bldg
  society soc chs सोसाइटी सोसायटी
  industrial indl इंडस्ट्रियल
  block blk ब्लॉक
  mall मॉल
  office karyalaya daftar ऑफिस
  tower towers टावर
  garden gardens udyan गार्डन
  temple mandir koil kovil
  mosque masjid
  gurdwara gurudwara
  church girjaghar चर्च
  government govt gov sarkari rajkiya राजकीय
  doctor dr
  st street saint
  centre center kendra सेंटर
  school vidyalaya स्कूल विद्यालय
  college clg mahavidyalaya कॉलेज महाविद्यालय
  university univ vishwavidyalaya यूनिवर्सिटी विश्वविद्यालय
  cantonment cantt chhavni
  circle cir chauraha chaurahe choraya chaurasta tiraha tirahe golchakkar roundabout सर्किल सर्कल
  chowk chok चौक
  chaupar chaupad
  mod mode morh
  flyover pulia puliya pul bridge overbridge setu फ्लाईओवर ब्रिज
  phatak crossing क्रॉसिंग
  expressway expy
  bypass byepass बाईपास बायपास
  gate darwaza darwaze dwar गेट
  fort kila kile
  police thana chowki ps पुलिस
  stand stop adda adde स्टैंड स्टॉप
  airport एयरपोर्ट
  court kachahari kacheri adalat
  cinema cinemas talkies theatre
  lane gali galli gully लेन
  village vill vpo gaon gram गांव
  lake talab jheel
  tank tanki
  dam bandh
  zoo chidiyaghar
  secretariat sachivalaya sachivalay
  ground maidan
  jail karagar
  hotel होटल
  ft feet foot फीट
  2 ii
  3 iii
  4 iv`;

/** Each line is one thing. A name that holds one of its phrases is also found by the others. */
export const SAME_PHRASES = `
  clock tower, ghantaghar, ghanta ghar
  phc, uphc, primary health centre
  chc, community health centre
  district hospital, zila hospital, civil hospital, sadar hospital
  post office, dakghar
  kendriya vidyalaya, kv, central school
  rto, regional transport office
  water tank, pani tanki
  garden, bagh`;

/** From 1 up, each in the ways that it is said. */
export const NUMBER_WORDS = `one first ek, two second do, three third teen, four fourth char, five fifth panch,
  six chhah chhe, seven saat, eight aath, nine nau, ten das, eleven gyarah, twelve barah, terah, chaudah chauda,
  pandrah, solah, satrah, atharah, unnis, bees, ikkis, bais`;

/** Two words that are said for one. */
export const JOINED_WORDS: Record<string, string> = {
  'hawai adda': 'airport',
  'hawai adde': 'airport',
  'gol chakkar': 'circle',
  'ghanta ghar': 'ghantaghar',
  'chidiya ghar': 'zoo',
  'dak ghar': 'dakghar',
  'red light': 'signal',
  'lal batti': 'signal',
  'toll naka': 'toll',
  'co op': 'coop',
  'by pass': 'bypass',
  'bye pass': 'bypass',
  'fly over': 'flyover',
  'railway crossing': 'phatak',
  'police thana': 'police',
  'police chowki': 'police',
  'i am': 'is',
  // Thane and Gaya are cities too.
  'thane ke': 'police',
  'ho gaya': 'hua',
  'gir gaya': 'hua',
};

/** The number or letter beside one of these is part of a name. Any other is a house's. */
export const NUMBERED_WORDS = 'sector block phase pocket stage cross main scheme number ft';

export const AREA_WORDS = `nagar colony vihar enclave puri pura puram kunj bagh basti mohalla layout extension
  scheme village area`;

export const STREET_WORDS = 'road st lane path bypass highway expressway';

export const CROSSING_WORDS = 'circle chowk chaupar mod flyover phatak underpass naka signal junction';

export const DWELLING_WORDS =
  'apartment flats tower building residency society house bhawan sadan niwas villa';

/** A locality may be named like one of these: Raja Park, Lajpat Market. */
export const GROUNDS_WORDS = 'park garden market mandi city gate east west north south';

/** Every town has these, and they go by its name. */
export const CIVIC_WORDS = `railway station junction bus stand depot airport hospital medical college university city
  cantonment court police fort government general market`;

/** With the lists above, the words that say what kind of place it is, not which one. */
export const KIND_WORDS = `clinic dispensary nursing home emergency casualty icu opd ward multispeciality research
  memorial metro post office mall plaza complex shopping commercial community centre shop store food hotel restaurant
  cinema bank atm petrol pump hostel temple mosque gurdwara church school public stadium lake entrance entry exit
  ticket counter canteen parking industrial institutional new old pvt ltd private limited trust super multi
  speciality superspeciality maternity polyclinic institute campus farm ground factory toll dam quarters water
  pani tank housing`;

/** Callers leave these out of a name. */
export const TITLES = 'shri smt dr sir pandit acharya bhagwan maa mahatma swami shaheed';

/** They tie a name together, and callers put them in or leave them out as they please. */
export const PARTICLES = 'and of the ka ki ke ji wala wali wale co op coop operative cooperative';

/** Said before a landmark. */
export const POSITIONS_BEFORE = `near, nearby, near by, near to, nr, opp, opposite, opposite to, behind, beside,
  next to, back side, backside, in front of, infront of, adjacent to, adjoining, close to, under, below, above, outside, inside`;

/** Said after a landmark, with or without "ke". */
export const POSITIONS_AFTER = `paas, samne, peeche, neeche, upar, aage, bagal, baju, bahar, andar, nazdeek, kareeb,
  pehle, taraf, kone, kinare, पहले`;

/** The name given with one of these is no place to drive to. It only says that the place is within so many km. */
export const REGION_WORDS = [
  { words: 'district dist distt zila zilla jila jilla जिला', reachKm: 75 },
  { words: 'tehsil tahsil teh taluk taluka तहसील', reachKm: 35 },
];

/** Pleas and small talk. These are matched by their letters, since many sound like a name. */
export const CHAT = `at in on to from is please pls plz come send fast quickly urgent urgently patient ambulance
  accident side jaldi aao aaiye bhejo bhejiye le lena jana hai hain hua hu hoon bol raha
  rahe rahi me mein se par pe tak ko ghar mareez ho gayi gaye mera mere meri hamare papa mummy bhai tabiyat kharab
  behosh chahiye yahan wahan abhi turant gaadi thoda thik my we are need
  hello sir madam bhaiya haan mai hum aap apna hamara humare unko usko koi kisi yaha idhar udhar bilkul ekdum just aa
  jao jaiye aaya aayi aaye aana bhej dijiye karo kijiye kar nahi tha thi hun hui hue wo woh ye yeh jo kya bahut liye
  was has have she his our with there here now pickup pick drop help immediately
  जल्दी आओ आइए भेजो भेजिए है हैं हूं में घर मरीज एम्बुलेंस एंबुलेंस चाहिए एक्सीडेंट जाओ जाइए नहीं दीजिए लिए`;

/** Who is ill, and with what. Names hold these too, so they are small talk only where they stand by themselves. */
export const COMPLAINTS = `father mother wife husband son daughter brother sister uncle aunty baby child lady man woman
  person someone dada dadaji dadi nana nani maa mataji pitaji chacha chachi beta bete beti behen patni pati bachcha
  bachche bacche aadmi aurat mahila ladka ladki buzurg ek one heart attack chest pain labour delivery case injured
  unconscious collapsed fainted fell bleeding breathing serious admit admitted discharge shift standing waiting saans
  dard seene pet chot khoon bukhar chakkar daura takleef lagi laga gir gira giri pada padi khada khade khadi do
  हम आदमी सांस खून तकलीफ सीने`;
