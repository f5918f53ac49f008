export interface Language {
  /** The value of `lang` in settings, places and regions. */
  code: string;
  nativeName: string;
  englishName: string;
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
  englishName: string,
  overrides?: Partial<Language>,
];

const RIGHT_TO_LEFT = {isRightToLeft: true};

// prettier-ignore
const LANGUAGE_ROWS: LanguageRow[] = [
  ['af', 'Afrikaans', 'Afrikaans'],
  ['als', 'Alemannisch', 'Alemannic', {tag: 'gsw'}],
  ['az', 'Azərbaycanca', 'Azerbaijani'],
  ['id', 'Bahasa Indonesia', 'Indonesian'],
  ['ms', 'Bahasa Melayu', 'Malay'],
  ['zh-min-nan', 'Bân-lâm-gú', 'Southern Min', {tag: 'nan'}],
  ['bs', 'Bosanski', 'Bosnian'],
  ['ca', 'Català', 'Catalan'],
  ['cs', 'Čeština', 'Czech'],
  ['cy', 'Cymraeg', 'Welsh'],
  ['da', 'Dansk', 'Danish'],
  ['de', 'Deutsch', 'German'],
  ['et', 'Eesti', 'Estonian'],
  ['en', 'English', 'English'],
  ['es', 'Español', 'Spanish'],
  ['eo', 'Esperanto', 'Esperanto'],
  ['eu', 'Euskara', 'Basque'],
  ['fr', 'Français', 'French'],
  ['ga', 'Gaeilge', 'Irish'],
  ['gl', 'Galego', 'Galician'],
  ['hr', 'Hrvatski', 'Croatian'],
  ['is', 'Íslenska', 'Icelandic'],
  ['it', 'Italiano', 'Italian'],
  ['sw', 'Kiswahili', 'Swahili'],
  ['lv', 'Latviešu', 'Latvian'],
  ['lt', 'Lietuvių', 'Lithuanian'],
  ['hu', 'Magyar', 'Hungarian'],
  ['nl', 'Nederlands', 'Dutch'],
  ['no', 'Norsk bokmål', 'Norwegian (Bokmål)', {tag: 'nb'}],
  ['nn', 'Norsk nynorsk', 'Norwegian (Nynorsk)'],
  ['uz', 'Oʻzbekcha', 'Uzbek'],
  ['pl', 'Polski', 'Polish'],
  ['pt', 'Português', 'Portuguese'],
  ['ro', 'Română', 'Romanian'],
  ['sq', 'Shqip', 'Albanian'],
  ['sk', 'Slovenčina', 'Slovak'],
  ['sl', 'Slovenščina', 'Slovenian'],
  ['sr-el', 'Srpski (latinica)', 'Serbian (Latin)', {wiki: 'sr', variant: 'sr-el', tag: 'sr-Latn'}],
  ['fi', 'Suomi', 'Finnish'],
  ['sv', 'Svenska', 'Swedish'],
  ['tl', 'Tagalog', 'Tagalog', {tag: 'fil'}],
  ['vi', 'Tiếng Việt', 'Vietnamese'],
  ['tr', 'Türkçe', 'Turkish'],
  ['el', 'Ελληνικά', 'Greek'],
  ['be', 'Беларуская', 'Belarusian'],
  ['bg', 'Български', 'Bulgarian'],
  ['kk', 'Қазақша', 'Kazakh'],
  ['mk', 'Македонски', 'Macedonian'],
  ['ru', 'Русский', 'Russian'],
  ['sr-ec', 'Српски (ћирилица)', 'Serbian (Cyrillic)', {wiki: 'sr', variant: 'sr-ec', tag: 'sr-Cyrl'}],
  ['uk', 'Українська', 'Ukrainian'],
  ['hy', 'Հայերեն', 'Armenian'],
  ['ka', 'ქართული', 'Georgian'],
  ['he', 'עברית', 'Hebrew', RIGHT_TO_LEFT],
  ['yi', 'ייִדיש', 'Yiddish', RIGHT_TO_LEFT],
  ['ar', 'العربية', 'Arabic', RIGHT_TO_LEFT],
  ['fa', 'فارسی', 'Persian', RIGHT_TO_LEFT],
  ['ur', 'اردو', 'Urdu', RIGHT_TO_LEFT],
  ['bh', 'भोजपुरी', 'Bhojpuri', {tag: 'bho'}],
  ['mr', 'मराठी', 'Marathi'],
  ['hi', 'हिन्दी', 'Hindi'],
  ['bn', 'বাংলা', 'Bengali'],
  ['ta', 'தமிழ்', 'Tamil'],
  ['te', 'తెలుగు', 'Telugu'],
  ['ml', 'മലയാളം', 'Malayalam'],
  ['th', 'ไทย', 'Thai'],
  ['ko', '한국어', 'Korean'],
  ['ja', '日本語', 'Japanese'],
  ['zh-hans', '简体中文', 'Chinese (Simplified)', {wiki: 'zh', variant: 'zh-hans', tag: 'zh-Hans'}],
  ['zh-hant', '繁體中文', 'Chinese (Traditional)', {wiki: 'zh', variant: 'zh-hant', tag: 'zh-Hant'}],
  ['zh-tw', '臺灣正體', 'Chinese (Taiwan)', {wiki: 'zh', variant: 'zh-tw', tag: 'zh-TW'}],
  ['zh-hk', '香港繁體', 'Chinese (Hong Kong)', {wiki: 'zh', variant: 'zh-hk', tag: 'zh-HK'}],
  ['zh-yue', '粵語', 'Cantonese', {tag: 'yue'}],
  ['zh-classical', '文言', 'Classical Chinese', {tag: 'lzh'}],
];

function createLanguage([
  code,
  nativeName,
  englishName,
  overrides,
]: LanguageRow): Language {
  return {
    code,
    nativeName,
    englishName,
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
  return LANGUAGES_BY_CODE.get(code) ?? createLanguage([code, code, code]);
}
