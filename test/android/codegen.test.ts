import { readFileSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';
import { codegenConfig } from '../../package.json';
import { readKotlin } from './support/manifest';
import { createOutputDirectory, runNodeModule } from './support/tools';

const KOTLIN_TYPES = { boolean: 'Boolean', double: 'Double', '@Nullable WritableMap': 'WritableMap?' };
const { javaPackageName } = codegenConfig.android;
const outputDirectory = createOutputDirectory();
const schemaPath = `${outputDirectory}/schema.json`;
let javaSpec;

function formatKotlinSignature([, returnType, name, parameterList]) {
  const convertType = type => KOTLIN_TYPES[type] ?? type;
  const parameters = parameterList.replace(
    /(\w+) (\w+)/g,
    (_, type, parameter) => `${parameter}: ${convertType(type)}`,
  );
  return `${name}(${parameters})${returnType === 'void' ? '' : `: ${convertType(returnType)}`}`;
}

// The two commands that React Native's Gradle plugin runs.
beforeAll(async () => {
  await runNodeModule(
    '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    ...['--platform', 'android', schemaPath, codegenConfig.jsSrcsDir],
  );
  await runNodeModule(
    'react-native/scripts/generate-specs-cli.js',
    ...['--platform', 'android', '--schemaPath', schemaPath, '--outputDir', outputDirectory],
    ...['--libraryName', codegenConfig.name, '--javaPackageName', javaPackageName],
  );
  const packageDirectory = `${outputDirectory}/java/${javaPackageName.replaceAll('.', '/')}`;
  javaSpec = readFileSync(`${packageDirectory}/NativeKioskDeviceSpec.java`, 'utf8');
});

test('the Kotlin module overrides exactly the methods of the generated spec', () => {
  const javaMethods = [...javaSpec.matchAll(/public abstract (.+) (\w+)\((.*)\);/g)];
  const kotlinMethods = [
    ...readKotlin('KioskDeviceModule').matchAll(/override fun (\w+\([^)]*\)(?:: [\w?]+)?)/g),
  ];
  expect(javaMethods).not.toHaveLength(0);
  expect(kotlinMethods.map(match => match[1]).sort()).toEqual(
    javaMethods.map(formatKotlinSignature).sort(),
  );
});

test('the maps that Kotlin returns have the properties that the spec declares', () => {
  const { aliasMap, spec } = JSON.parse(readFileSync(schemaPath, 'utf8')).modules.NativeKioskDevice;
  const statusMethod = spec.methods.find(({ name }) => name === 'getAutoStartStatus');
  const listProperties = type => type.properties.map(({ name }) => name);
  const listMapKeys = className =>
    [...readKotlin(className).matchAll(/put[A-Z]\w+\("(\w+)"/g)].map(match => match[1]);

  expect(listMapKeys('CameraOptics')).toEqual(listProperties(aliasMap.CameraOptics));
  expect(listMapKeys('KioskDeviceModule')).toEqual(
    listProperties(statusMethod.typeAnnotation.returnTypeAnnotation),
  );
});

test('the module is registered under the name that JavaScript requests', () => {
  expect(javaSpec).toContain('NAME = "KioskDevice"');
  expect(readKotlin('KioskDeviceModule')).toContain(`package ${javaPackageName}\n`);
  expect(readKotlin('KioskDevicePackage')).toContain('NativeKioskDeviceSpec.NAME -> KioskDeviceModule(');
  expect(readKotlin('MainApplication')).toContain('add(KioskDevicePackage())');
});
