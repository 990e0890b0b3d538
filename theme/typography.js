import { LeagueSpartan_700Bold } from '@expo-google-fonts/league-spartan/700Bold';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';

export const fontFiles = { LeagueSpartan_700Bold, Poppins_400Regular, Poppins_600SemiBold };

const heading = 'LeagueSpartan_700Bold';
const regular = 'Poppins_400Regular';
const semiBold = 'Poppins_600SemiBold';

// A phone clips glyphs at the line's edge. League Spartan's accented capitals need 1.3 em; `display` is for figures.
export const typography = {
  display: { fontFamily: heading, fontSize: 36, lineHeight: 40 },
  title: { fontFamily: heading, fontSize: 30, lineHeight: 39 },
  heading: { fontFamily: heading, fontSize: 22, lineHeight: 29 },
  subheading: { fontFamily: heading, fontSize: 19, lineHeight: 25 },
  key: { fontFamily: semiBold, fontSize: 20, lineHeight: 28 },
  button: { fontFamily: semiBold, fontSize: 16, lineHeight: 24 },
  input: { fontFamily: regular, fontSize: 15 },
  rowTitle: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 21 },
  chip: { fontFamily: semiBold, fontSize: 13, lineHeight: 19 },
  label: { fontFamily: semiBold, fontSize: 12, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 18 },
  pill: { fontFamily: semiBold, fontSize: 11, lineHeight: 16 },
};

export const MAX_FONT_SCALE = 1.5;
