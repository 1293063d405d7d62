// An ESLint rule: no folder of the server imports a neighbour that, by any route, imports it back.
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, resolve, sep } from 'node:path';
import ts from 'typescript';
import { ROOT } from '../steps.js';

/** The two neighbouring folders that an import passes between, if it leaves one for another. */
function crossing(file, specifier) {
  if (!specifier.startsWith('.')) return undefined;
  const paths = [dirname(file), dirname(resolve(dirname(file), specifier))].map((path) => path.split(sep));
  const fork = paths[0].findIndex((name, depth) => name !== paths[1][depth]);
  return fork >= 0 && fork < paths[1].length ? paths.map((path) => path.slice(0, fork + 1).join(sep)) : undefined;
}

function allCrossings() {
  return readdirSync(join(ROOT, 'server'), { recursive: true })
    .filter((name) => name.endsWith('.ts') && !name.includes('__tests__'))
    .map((name) => join(ROOT, 'server', name))
    .flatMap((file) =>
      ts.preProcessFile(readFileSync(file, 'utf8')).importedFiles.map(({ fileName }) => crossing(file, fileName)),
    )
    .filter(Boolean);
}

let crossings;

function reaches(start, goal) {
  const reached = new Set([start]);
  for (const folder of reached)
    for (const [from, to] of (crossings ??= allCrossings())) if (from === folder) reached.add(to);
  return reached.has(goal);
}

export const noFolderCycles = {
  create: (context) => ({
    ':matches(ImportDeclaration, ExportNamedDeclaration, ExportAllDeclaration)[source]': (node) => {
      const [from, to] = crossing(context.filename, node.source.value) ?? [];
      if (from && reaches(to, from))
        context.report({ node, message: 'That folder depends on this one. Use an event.' });
    },
  }),
};
