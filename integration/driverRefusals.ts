import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Endpoint } from '@ambufleet/core/api/endpoint';
import ts from 'typescript';

export interface WrittenRefusal {
  /** Its code, or `code_reason`. */
  name: string;
  details: string[];
  where: string;
}

const SERVER = path.resolve('backend/src');
const API = path.resolve('packages/core/src/api');

function sourcesIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.ts') && !/\.test\.ts$|^testing/.test(name))
    .map((name) => path.join(folder, name));
}

/** Such as `tripsApi.accept`. */
async function driversEndpoints(): Promise<Set<string>> {
  const modules: object[] = await Promise.all(sourcesIn(API).map((file) => import(file)));
  const groups = modules.flatMap(Object.entries).filter(([name]) => name.endsWith('Api'));
  return new Set(
    groups.flatMap(([group, endpoints]) =>
      Object.entries<Endpoint>(endpoints)
        // The caller's tracking page is public too, but no driver opens it.
        .filter(([, { access }]) =>
          typeof access === 'string' ? group === 'authApi' : access.includes('driver'),
        )
        .map(([name]) => `${group}.${name}`),
    ),
  );
}

function refusalAt(node: ts.Node): WrittenRefusal | undefined {
  if (!ts.isCallExpression(node) && !ts.isNewExpression(node)) return;
  const given = node.arguments ?? [];
  const maker = node.expression.getText();
  const [code, details] = {
    Refusal: [given[1], given[3]],
    conflict: [given[0], given[2]],
    invalid: [ts.factory.createStringLiteral('invalid'), given[2]],
  }[maker] ?? [undefined, undefined];
  if (!code || !ts.isStringLiteral(code)) return;
  const fields = details && ts.isObjectLiteralExpression(details) ? [...details.properties] : [];
  const reason = fields.map((field) => /^reason: '(\w+)'$/.exec(field.getText())?.[1]).find(Boolean);
  return {
    name: reason ? `${code.text}_${reason}` : code.text,
    details: fields.flatMap((field) => field.name?.getText() ?? []),
    where: path.relative(SERVER, node.getSourceFile().fileName),
  };
}

/**
 * Every refusal written in `http`, or in code that a driver's routes name, however indirectly. It reads the source,
 * so it finds those that no test provokes. It does not enter the functions in `deskOnly`.
 */
export async function refusalsForDrivers(deskOnly: string[]): Promise<WrittenRefusal[]> {
  const endpoints = await driversEndpoints();
  const program = ts.createProgram(sourcesIn(SERVER), {
    noLib: true,
    noResolve: true,
    types: [],
    moduleResolution: ts.ModuleResolutionKind.Bundler,
  });
  const checker = program.getTypeChecker();
  const reached = new Set<ts.Node>();
  const refusals: WrittenRefusal[] = [];

  function declarationOf(name: ts.Identifier): ts.Node | undefined {
    const isMember = ts.isPropertyAccessExpression(name.parent) && name.parent.name === name;
    if (isMember || deskOnly.includes(name.text)) return;
    const symbol = checker.getSymbolAtLocation(name);
    return (symbol && symbol.flags & ts.SymbolFlags.Alias ? checker.getAliasedSymbol(symbol) : symbol)
      ?.valueDeclaration;
  }

  function follow(node: ts.Node | undefined): void {
    if (!node || reached.has(node) || ts.isImportDeclaration(node)) return;
    if (ts.isFunctionDeclaration(node) && deskOnly.includes(node.name?.text ?? '')) return;
    reached.add(node);
    const refusal = refusalAt(node);
    if (refusal) refusals.push(refusal);
    if (ts.isIdentifier(node)) follow(declarationOf(node));
    ts.forEachChild(node, follow);
  }

  function findRoutes(node: ts.Node): void {
    if (ts.isCallExpression(node) && endpoints.has(node.arguments[0]?.getText() ?? '')) follow(node);
    else ts.forEachChild(node, findRoutes);
  }

  for (const file of program.getSourceFiles()) {
    if (path.relative(SERVER, file.fileName).startsWith('http')) follow(file);
    else findRoutes(file);
  }
  return refusals;
}
