import type {ColorName} from '../styles/colors';

export const TONE_COLORS = {
  neutral: {background: 'surfaceVariant', foreground: 'textPrimary'},
  accent: {background: 'accentSoft', foreground: 'accentText'},
  success: {background: 'successSoft', foreground: 'success'},
  warning: {background: 'warningSoft', foreground: 'warning'},
  error: {background: 'errorSoft', foreground: 'error'},
} satisfies Record<string, {background: ColorName; foreground: ColorName}>;

export type Tone = keyof typeof TONE_COLORS;
