import fs from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../..');

export function resolveProjectPath(relativePath) {
  return path.join(PROJECT_ROOT, relativePath);
}

export function readProjectFile(relativePath) {
  return fs.readFileSync(resolveProjectPath(relativePath), 'utf8');
}
