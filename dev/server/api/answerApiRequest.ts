import {createJsonReply, createTextReply, type Reply} from '../http/reply';
import {ApiError, createLagError, type ApiMessage} from './ApiError';
import {ParameterReader, type ParameterState} from './ParameterReader';
import {runQuery} from './runQuery';
import type {JsonObject, WikiContext} from './types';

/** What MediaWiki reports when no replica lags. */
const REPLICA_LAG_SECONDS = -1;
const DOCREF =
  'See https://www.mediawiki.org/wiki/API:Main_page for API usage.';
const UNINTERPRETED_PARAMETERS = [
  'origin',
  'utf8',
  'maxage',
  'smaxage',
  'uselang',
];
/** Device language codes that are not the name of a wiki. */
const NONEXISTENT_WIKI_PATTERN =
  /^(iw|in|ji|nb|yue|nan|lzh|gsw|bho|fil)$|[^a-z-]|-(han[st]|latn|cyrl|[a-z]{2})$/;

type Params = Record<string, string>;

function hasPlainTextMessages(params: Params): boolean {
  return params.errorformat === 'plaintext';
}

/** The default format groups the texts by module and omits their codes. */
function groupWarnings(warnings: readonly ApiMessage[]): JsonObject {
  const groups: Record<string, {warnings: string}> = {};
  for (const {module, text} of warnings) {
    const name = module.replace('query+', '');
    groups[name] = {
      warnings: name in groups ? `${groups[name].warnings}\n${text}` : text,
    };
  }
  return groups;
}

function formatWarnings({params, warnings}: ParameterState): unknown {
  if (warnings.length === 0) {
    return undefined;
  }
  return hasPlainTextMessages(params) ? warnings : groupWarnings(warnings);
}

/** API errors have status 200. */
export function createApiErrorReply(error: ApiError, params: Params): Reply {
  const {code, text, data} = error.apiMessage;
  const body = hasPlainTextMessages(params)
    ? {errors: [error.apiMessage], docref: DOCREF}
    : {error: {code, info: text, ...data, docref: DOCREF}};
  return createJsonReply(body, {
    'MediaWiki-API-Error': code,
    ...(code === 'maxlag' && {'Retry-After': '5'}),
  });
}

function validateMainParameters(reader: ParameterReader): void {
  const requiredValues = {action: 'query', format: 'json', formatversion: '2'};
  for (const [name, value] of Object.entries(requiredValues)) {
    reader.readRequiredString(name);
    reader.readChoice(name, [value]);
  }
  reader.readChoice('errorformat', ['bc', 'plaintext']);
  if ((reader.readInteger('maxlag') ?? Infinity) < REPLICA_LAG_SECONDS) {
    throw createLagError(REPLICA_LAG_SECONDS);
  }
}

function warnOfUnreadParameters(state: ParameterState): void {
  const names = Object.keys(state.params).filter(
    name => !state.readNames.has(name),
  );
  if (names.length > 0) {
    const noun = names.length === 1 ? 'parameter' : 'parameters';
    state.warnings.push({
      code: 'unrecognizedparams',
      text: `Unrecognized ${noun}: ${names.join(', ')}.`,
      module: 'main',
    });
  }
}

export async function answerApiRequest(
  params: Params,
  context: WikiContext,
): Promise<Reply> {
  if (NONEXISTENT_WIKI_PATTERN.test(context.lang)) {
    return createTextReply(404, `No wiki exists for lang "${context.lang}"`);
  }
  const state: ParameterState = {
    params,
    readNames: new Set(UNINTERPRETED_PARAMETERS),
    warnings: [],
    limits: {},
  };
  const mainReader = new ParameterReader(state, 'main');
  try {
    validateMainParameters(mainReader);
    const result = await runQuery(new ParameterReader(state, 'query'), {
      ...context,
      variant: mainReader.readString('variant'),
    });
    warnOfUnreadParameters(state);
    return createJsonReply({
      ...result,
      warnings: formatWarnings(state),
      limits: Object.keys(state.limits).length > 0 ? state.limits : undefined,
    });
  } catch (error) {
    if (error instanceof ApiError) {
      return createApiErrorReply(error, params);
    }
    throw error;
  }
}
