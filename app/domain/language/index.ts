export {getArticleUrl} from './getArticleUrl';
export {getLanguageForLocales} from './getLanguageForLocales';
export {getSearchLanguages} from './getSearchLanguages';
export {getLanguage, LANGUAGES, type Language} from './languages';
