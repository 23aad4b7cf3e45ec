import path from 'node:path';
import { project } from 'xcode';

import { resolvePath } from '../project';

interface Reference {
  value: string;
}

interface XcodeObject {
  isa: string;
  name?: string;
  path?: string;
  fileRef?: string;
  children?: Reference[];
  buildPhases?: Reference[];
  files?: Reference[];
}

export const PROJECT_FILE = 'ios/Saidso.xcodeproj/project.pbxproj';

const sections = project(resolvePath(PROJECT_FILE)).parseSync().hash.project.objects;

export const objectsById = new Map(
  Object.values(sections).flatMap(section => Object.entries(section) as [string, XcodeObject][])
);

/** Returns the paths, relative to apps/mobile, of the files in a target's build phase. */
export function listBuildFiles(
  targetName: string,
  phase: 'Sources' | 'Resources' | 'CopyFiles'
): string[] {
  const target = [...objectsById.values()].find(
    object => object.isa === 'PBXNativeTarget' && object.name === targetName
  );
  return resolveReferences(target?.buildPhases)
    .filter(buildPhase => buildPhase.isa === `PBX${phase}BuildPhase`)
    .flatMap(buildPhase => resolveReferences(buildPhase.files))
    .map(buildFile => getFilePath(buildFile.fileRef));
}

function resolveReferences(references: Reference[] = []): XcodeObject[] {
  return references.flatMap(reference => objectsById.get(reference.value) ?? []);
}

/** A file's path is relative to that of its group. The root group is the ios directory. */
function getFilePath(id: string | undefined): string {
  if (!id) return 'ios';
  const groupId = [...objectsById.keys()].find(key =>
    objectsById.get(key)?.children?.some(child => child.value === id)
  );
  return path.join(getFilePath(groupId), objectsById.get(id)?.path?.replaceAll('"', '') ?? '');
}
