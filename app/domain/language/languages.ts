export interface Language {
  /** The value of `lang` in settings, places and regions. */
  code: string;
  nativeName: string;
  /** The subdomain of wikipedia.org, which is also the code in language links. */
  wiki: string;
  /** The script variant that the wiki converts its text to. */
  variant: string | null;
  /** BCP 47 tag, for speech, translation and font selection. */
  tag: string;
  isRightToLeft: boolean;
}

type LanguageRow = [
  code: string,
  nativeName: string,
  overrides?: Partial<Language>,
];

const RIGHT_TO_LEFT = {isRightToLeft: true};

// prettier-ignore
const LANGUAGE_ROWS: LanguageRow[] = [
  ['af', 'Afrikaans'],
  ['als', 'Alemannisch', {tag: 'gsw'}],
  ['az', 'Azərbaycanca'],
  ['id', 'Bahasa Indonesia'],
  ['ms', 'Bahasa Melayu'],
  ['zh-min-nan', 'Bân-lâm-gú', {tag: 'nan'}],
  ['bs', 'Bosanski'],
  ['ca', 'Català'],
  ['cs', 'Čeština'],
  ['cy', 'Cymraeg'],
  ['da', 'Dansk'],
  ['de', 'Deutsch'],
  ['et', 'Eesti'],
  ['en', 'English'],
  ['es', 'Español'],
  ['eo', 'Esperanto'],
  ['eu', 'Euskara'],
  ['fr', 'Français'],
  ['ga', 'Gaeilge'],
  ['gl', 'Galego'],
  ['hr', 'Hrvatski'],
  ['is', 'Íslenska'],
  ['it', 'Italiano'],
  ['sw', 'Kiswahili'],
  ['lv', 'Latviešu'],
  ['lt', 'Lietuvių'],
  ['hu', 'Magyar'],
  ['nl', 'Nederlands'],
  ['no', 'Norsk bokmål', {tag: 'nb'}],
  ['nn', 'Norsk nynorsk'],
  ['uz', 'Oʻzbekcha'],
  ['pl', 'Polski'],
  ['pt', 'Português'],
  ['ro', 'Română'],
  ['sq', 'Shqip'],
  ['sk', 'Slovenčina'],
  ['sl', 'Slovenščina'],
  ['sr-el', 'Srpski (latinica)', {wiki: 'sr', variant: 'sr-el', tag: 'sr-Latn'}],
  ['fi', 'Suomi'],
  ['sv', 'Svenska'],
  ['tl', 'Tagalog', {tag: 'fil'}],
  ['vi', 'Tiếng Việt'],
  ['tr', 'Türkçe'],
  ['el', 'Ελληνικά'],
  ['be', 'Беларуская'],
  ['bg', 'Български'],
  ['kk', 'Қазақша'],
  ['mk', 'Македонски'],
  ['ru', 'Русский'],
  ['sr-ec', 'Српски (ћирилица)', {wiki: 'sr', variant: 'sr-ec', tag: 'sr-Cyrl'}],
  ['uk', 'Українська'],
  ['hy', 'Հայերեն'],
  ['ka', 'ქართული'],
  ['he', 'עברית', RIGHT_TO_LEFT],
  ['yi', 'ייִדיש', RIGHT_TO_LEFT],
  ['ar', 'العربية', RIGHT_TO_LEFT],
  ['fa', 'فارسی', RIGHT_TO_LEFT],
  ['ur', 'اردو', RIGHT_TO_LEFT],
  ['bh', 'भोजपुरी', {tag: 'bho'}],
  ['mr', 'मराठी'],
  ['hi', 'हिन्दी'],
  ['bn', 'বাংলা'],
  ['ta', 'தமிழ்'],
  ['te', 'తెలుగు'],
  ['ml', 'മലയാളം'],
  ['th', 'ไทย'],
  ['ko', '한국어'],
  ['ja', '日本語'],
  ['zh-hans', '简体中文', {wiki: 'zh', variant: 'zh-hans', tag: 'zh-Hans'}],
  ['zh-hant', '繁體中文', {wiki: 'zh', variant: 'zh-hant', tag: 'zh-Hant'}],
  ['zh-tw', '臺灣正體', {wiki: 'zh', variant: 'zh-tw', tag: 'zh-TW'}],
  ['zh-hk', '香港繁體', {wiki: 'zh', variant: 'zh-hk', tag: 'zh-HK'}],
  ['zh-yue', '粵語', {tag: 'yue'}],
  ['zh-classical', '文言', {tag: 'lzh'}],
];

function createLanguage([code, nativeName, overrides]: LanguageRow): Language {
  return {
    code,
    nativeName,
    wiki: code,
    variant: null,
    tag: code,
    isRightToLeft: false,
    ...overrides,
  };
}

/** In display order: by script, then by native name. */
export const LANGUAGES: readonly Language[] = LANGUAGE_ROWS.map(createLanguage);

const LANGUAGES_BY_CODE = new Map(
  LANGUAGES.map(language => [language.code, language]),
);

/** An unlisted `code`, as from an imported backup, is taken as a wiki's code. */
export function getLanguage(code: string): Language {
  return LANGUAGES_BY_CODE.get(code) ?? createLanguage([code, code]);
}
