import {listGeosearch} from './geosearch';
import {imageinfo, pageimages} from './imageProperties';
import {
  coordinates,
  langlinks,
  langlinkscount,
  pageprops,
} from './linkProperties';
import {readPageSet, type PageSet} from './pageSet';
import type {ParameterReader} from './ParameterReader';
import {description, extracts, info} from './textProperties';
import type {JsonObject, Page, PropertyModule, QueryContext} from './types';

const PROPERTY_MODULES: Record<string, PropertyModule> = {
  coordinates,
  description,
  extracts,
  imageinfo,
  info,
  langlinks,
  langlinkscount,
  pageimages,
  pageprops,
};

/** The `continue` parameter is `{generator parameters}||{finished modules}`. */
function readContinueParameter(reader: ParameterReader): string[][] {
  const parts = (reader.readString('continue') || '||').split('||');
  if (parts.length !== 2) {
    throw reader.createError(
      'badcontinue',
      'Invalid continue param. You should pass the original value returned by the previous query.',
    );
  }
  return parts.map(part => part.split('|').filter(Boolean));
}

/** Returns the `continue` object if a module has more data for `pages`. */
async function addProperties(
  pages: Page[],
  reader: ParameterReader,
  context: QueryContext,
): Promise<JsonObject | undefined> {
  const [generatorNames, previouslyFinished] = readContinueParameter(reader);
  const continuation: JsonObject = {};
  const finishedNames: string[] = [];
  for (const name of reader.readChoices(
    'prop',
    Object.keys(PROPERTY_MODULES),
  )) {
    const {prefix, addFields} = PROPERTY_MODULES[name];
    const value = await addFields(
      previouslyFinished.includes(name) ? [] : pages,
      reader.createSubmoduleReader(name, prefix),
      context,
    );
    if (value === undefined) {
      finishedNames.push(name);
    } else {
      continuation[`${prefix}continue`] = value;
    }
  }
  if (Object.keys(continuation).length === 0) {
    return undefined;
  }
  return {
    ...continuation,
    ...Object.fromEntries(
      generatorNames.map(name => [name, reader.readString(name)]),
    ),
    continue: `${generatorNames.join('|')}||${finishedNames.join('|')}`,
  };
}

function formatCompletedBatch({continuation}: PageSet): JsonObject {
  return {
    batchcomplete: true,
    continue: continuation && {
      ...continuation,
      continue: `${Object.keys(continuation).join('|')}||`,
    },
  };
}

/** Runs `action=query`. The result has no `query` key if nothing was found. */
export async function runQuery(
  reader: ParameterReader,
  context: QueryContext,
): Promise<JsonObject> {
  const pageSet = readPageSet(reader, context);
  const continuation = await addProperties(pageSet.pages, reader, context);
  const query: JsonObject = Object.fromEntries(
    Object.entries({
      normalized: pageSet.normalized,
      redirects: pageSet.redirects,
      pages: pageSet.pages.map(page => page.json),
    }).filter(([, items]) => items.length > 0),
  );
  if (reader.readChoices('list', ['geosearch']).length > 0) {
    query.geosearch = listGeosearch(
      reader.createSubmoduleReader('geosearch', 'gs'),
      context,
    );
  }
  return {
    ...(continuation
      ? {continue: continuation}
      : formatCompletedBatch(pageSet)),
    query: Object.keys(query).length > 0 ? query : undefined,
  };
}
