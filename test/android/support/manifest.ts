import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { readFileSync } from 'node:fs';

export const MAIN_DIRECTORY = 'android/app/src/main';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** Elements become arrays, and attributes lose their namespace prefix. */
export function readXml(path) {
  const xml = readFileSync(path, 'utf8');
  const validation = XMLValidator.validate(xml);
  if (validation !== true) throw new Error(`${path}: ${validation.err.msg}`);
  return parser.parse(xml);
}

export function readManifest(directory = MAIN_DIRECTORY) {
  return readXml(`${directory}/AndroidManifest.xml`).manifest[0];
}

export function readKotlin(className) {
  return readFileSync(`${MAIN_DIRECTORY}/java/com/lintel/kiosk/${className}.kt`, 'utf8');
}

/** The last segment of each element's android:name, sorted. */
export function getShortNames(elements = []) {
  return elements.map(({ name }) => name.split('.').at(-1)).sort();
}
