import path from 'node:path';
import {parse} from '@bacons/xcode/json';
import {readText} from './projectFiles';

const {objects, rootObject} = parse(readText('Vestochka.xcodeproj/project.pbxproj'));

export const objectsById = objects;
export const project = objectsById[rootObject];

// Maps the id of each group and file under `id` to its path relative to ios/.
function collectPaths(id, parentPath) {
  // A dangling id must fail the test of references, not the import of this module.
  const {children = [], path: ownPath = ''} = objectsById[id] ?? {};
  const fullPath = path.join(parentPath, ownPath);
  return Object.assign({[id]: fullPath}, ...children.map(child => collectPaths(child, fullPath)));
}

export const pathsById = collectPaths(project.mainGroup, '');

export function getTargetId(targetName) {
  return project.targets.find(id => objectsById[id].name === targetName);
}

export function getTarget(targetName) {
  return objectsById[getTargetId(targetName)];
}

export function getBuildPhases(targetName) {
  return getTarget(targetName).buildPhases.map(id => objectsById[id]);
}

export function getBuildPhase(targetName, phaseType) {
  return getBuildPhases(targetName).find(phase => phase.isa === phaseType);
}

// A localized resource is a group, and stands for the files in it.
export function getBuildPhasePaths(targetName, phaseType) {
  return getBuildPhase(targetName, phaseType)
    .files.map(id => objectsById[id].fileRef)
    .flatMap(id => objectsById[id].children ?? [id])
    .map(id => pathsById[id])
    .sort();
}

function getOwnBuildSettings(owner, configurationName) {
  return objectsById[owner.buildConfigurationList].buildConfigurations
    .map(id => objectsById[id])
    .find(configuration => configuration.name === configurationName).buildSettings;
}

export function getBuildSettings(targetName, configurationName) {
  return {
    ...getOwnBuildSettings(project, configurationName),
    ...getOwnBuildSettings(getTarget(targetName), configurationName),
  };
}
