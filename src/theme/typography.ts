import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

export const fontAssets = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

/** Android selects the weight of a font that is loaded at run time by its family name alone. */
export const fontFamilies = {
  400: 'Inter_400Regular',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
  800: 'Inter_800ExtraBold',
} as const;

export const textVariants = {
  title: { fontSize: 28, lineHeight: 34, weight: 800 },
  heading: { fontSize: 20, lineHeight: 26, weight: 700 },
  subheading: { fontSize: 16, lineHeight: 22, weight: 700 },
  bodyStrong: { fontSize: 15, lineHeight: 21, weight: 600 },
  body: { fontSize: 15, lineHeight: 21, weight: 400 },
  detailStrong: { fontSize: 13, lineHeight: 18, weight: 600 },
  detail: { fontSize: 13, lineHeight: 18, weight: 400 },
  caption: { fontSize: 12, lineHeight: 16, weight: 600 },
} as const;

export type TextVariant = keyof typeof textVariants;

export const MAX_FONT_SCALE = 1.5;
