import { readFileSync } from 'node:fs';
import path from 'node:path';
import { LIBRARY_LICENCES } from '../licences';

const APP_DIRECTORY = path.join(__dirname, '../../../..');
const MODULES_DIRECTORY = path.join(APP_DIRECTORY, '../../node_modules');

function readManifest(directory) {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Returns a name and a licence for each dependency, with workspaces replaced by theirs. */
function listLibraries(manifest) {
  return Object.keys(manifest.dependencies ?? {}).flatMap((name) => {
    const dependency = readManifest(path.join(MODULES_DIRECTORY, name));
    return name.startsWith('@venula/') ? listLibraries(dependency) : [[name, dependency.license]];
  });
}

it('lists exactly the dependencies of the app, each under the licence that it declares', () => {
  const listed = LIBRARY_LICENCES.flatMap(({ licence, names }) =>
    names.map((name) => [name, licence]),
  );

  expect(Object.fromEntries(listed)).toEqual(
    Object.fromEntries(listLibraries(readManifest(APP_DIRECTORY))),
  );
});
