import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { runAutolinking } from './nativeProject';

/** An element's attributes and children by name, without namespace prefixes. */
export interface ManifestElement {
  name: string;
  value?: string;
  node?: 'remove';
}

export const COMPONENT_TAGS = ['provider', 'receiver', 'service'] as const;
const LIST_TAGS = [...COMPONENT_TAGS, 'meta-data', 'uses-permission'] as const;

type ChildElements = Partial<Record<(typeof LIST_TAGS)[number], ManifestElement[]>>;

export interface Manifest extends ChildElements {
  application?: ChildElements & {
    allowBackup?: string;
    fullBackupContent?: string;
    dataExtractionRules?: string;
    usesCleartextTraffic?: string;
  };
}

interface AndroidLibrary {
  sourceDir: string;
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (tagName) => LIST_TAGS.some((tag) => tag === tagName),
});

export function readXmlFile<Document>(filePath: string): Document {
  return parser.parse(readFileSync(filePath, 'utf8'));
}

export function readManifest(filePath: string): Manifest {
  return readXmlFile<{ manifest: Manifest }>(filePath).manifest;
}

function listLinkedLibraries(): AndroidLibrary[] {
  const { modules } = runAutolinking<{ modules: { projects: AndroidLibrary[] }[] }>(
    'resolve',
    'android',
  );
  const { dependencies } = runAutolinking<{
    dependencies: Record<string, { platforms: { android: AndroidLibrary } }>;
  }>('react-native-config', 'android');
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
}

/** Returns the manifests of the npm packages that Gradle merges into a release build. */
export function readLibraryManifests(): Manifest[] {
  return listLinkedLibraries()
    .flatMap(({ sourceDir }) =>
      [
        'main/AndroidManifest.xml',
        'main/AndroidManifestNew.xml',
        'release/AndroidManifest.xml',
      ].map((manifestPath) => path.join(sourceDir, 'src', manifestPath)),
    )
    .filter((filePath) => existsSync(filePath))
    .map(readManifest);
}

/** Returns the sorted, distinct names that remain after applying tools:node="remove". */
export function mergeElementNames(elements: ManifestElement[]): string[] {
  const removedNames = elements.filter(({ node }) => node === 'remove').map(({ name }) => name);
  // A name that starts with a dot is relative to its library's namespace.
  const isRemoved = (name: string): boolean =>
    removedNames.some((removed) =>
      name.startsWith('.') ? removed.endsWith(name) : removed === name,
    );
  return [...new Set(elements.map(({ name }) => name))].filter((name) => !isRemoved(name)).sort();
}
