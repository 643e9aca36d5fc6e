/** The 16 regions, from north to south. */
export const REGIONS = [
  'Northland',
  'Auckland',
  'Waikato',
  'Bay of Plenty',
  'Gisborne',
  "Hawke's Bay",
  'Taranaki',
  'Manawatū-Whanganui',
  'Wellington',
  'Tasman',
  'Nelson',
  'Marlborough',
  'West Coast',
  'Canterbury',
  'Otago',
  'Southland',
];

/** The values of a place's `region`. The Chatham Islands are in none of the 16 regions. */
export const PLACE_REGIONS = [...REGIONS, 'Chatham Islands'];
