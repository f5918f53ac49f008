import assert from 'node:assert/strict';

import {
  findCaptures,
  packageManifest,
  readText,
  runReactNativeCli,
} from './tools';

const MODULE_NAME = 'WaysideTranslator';
const SPEC_NAME = `Native${MODULE_NAME}Spec`;
const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/wayside';
const IOS_DIRECTORY = 'ios/Wayside/Translation';

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Converts `run(String name)` to `run(name: String)`. */
function convertToKotlinSignature(javaSignature: string): string {
  return javaSignature.replace(/(\w+) (\w+)(?=[,)])/g, '$2: $1');
}

function checkKotlinModule(outputDirectory: string): number {
  const {javaPackageName} = packageManifest.codegenConfig.android;
  const spec = readText(
    `${outputDirectory}/android/app/build/generated/source/codegen/java/${javaPackageName.replaceAll('.', '/')}/${SPEC_NAME}.java`,
  );
  const source = collapseWhitespace(
    readText(`${KOTLIN_DIRECTORY}/translation/TranslatorModule.kt`),
  )
    .replaceAll('( ', '(')
    .replaceAll(', )', ')');
  const signatures = findCaptures(spec, /public abstract void (.+);/g).map(
    signature => `override fun ${convertToKotlinSignature(signature)}`,
  );
  for (const text of [
    `import ${javaPackageName}.${SPEC_NAME}`,
    ...signatures,
  ]) {
    assert(source.includes(text), `TranslatorModule.kt lacks "${text}"`);
  }
  assert(
    readText(`${KOTLIN_DIRECTORY}/MainApplication.kt`).includes(
      'add(TranslatorPackage())',
    ),
    'MainApplication.kt does not register TranslatorPackage',
  );
  return signatures.length;
}

function checkObjectiveCModule(outputDirectory: string): number {
  const {name, ios} = packageManifest.codegenConfig;
  const className = ios.modulesProvider[MODULE_NAME];
  const generatedDirectory = `${outputDirectory}/build/generated/ios/ReactCodegen`;
  const header = readText(`${generatedDirectory}/${name}/${name}.h`);
  const [protocol] = findCaptures(header, /@protocol ([^]+?)@end/g);
  const signatures = findCaptures(protocol, /^(- [^;]+);/gm).map(
    collapseWhitespace,
  );
  const source = collapseWhitespace(
    readText(`${IOS_DIRECTORY}/${className}.mm`),
  );
  for (const text of [
    `#import <${name}/${name}.h>`,
    `@interface ${className} : NSObject <${SPEC_NAME}>`,
    `${SPEC_NAME}JSI`,
    ...signatures,
  ]) {
    assert(source.includes(text), `${className}.mm lacks "${text}"`);
  }
  assert(
    readText(`${generatedDirectory}/RCTModuleProviders.mm`).includes(className),
    `RCTModuleProviders.mm does not register ${className}`,
  );
  return signatures.length;
}

/** Runs codegen for all libraries, then compares the app's own module with its generated interfaces. */
export async function checkCodegen(outputDirectory: string): Promise<string> {
  await runReactNativeCli([
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  const kotlinMethodCount = checkKotlinModule(outputDirectory);
  const objectiveCMethodCount = checkObjectiveCModule(outputDirectory);
  assert(
    kotlinMethodCount > 0 && kotlinMethodCount === objectiveCMethodCount,
    `Found ${kotlinMethodCount} Java and ${objectiveCMethodCount} Objective-C methods in ${SPEC_NAME}`,
  );
  return `${kotlinMethodCount} methods of ${MODULE_NAME} match on both platforms`;
}
