import { readdirSync } from 'node:fs';

/** A route has as many URLs as its shortest list has values. */
export type RouteParams = Record<string, string[]>;

/** Matches [name] in an app route and :name in a server path. */
const PARAM_PATTERN = /[[:](\w+)\]?/g;

/** Paths are relative to appDirectory. */
export function listAppFiles(appDirectory: string): string[] {
  return readdirSync(appDirectory, { recursive: true, encoding: 'utf8' }).filter((file) => file.endsWith('.tsx'));
}

export function isRouteFile(file: string): boolean {
  return !/(_layout|\+native-intent)\.tsx$/.test(file);
}

export function getUrlPattern(file: string): string {
  return `/${file}`.replace(/\/\(\w+\)/g, '').replace(/(\/index)?\.tsx$/, '') || '/';
}

export function listUrls(urlPattern: string, params: RouteParams): string[] {
  function getValues(name = ''): string[] {
    const values = params[name];
    if (!values) throw new Error(`Route parameter "${name}" has no value in dev/routes/createRouteParams.ts`);
    return values;
  }

  const valueCounts = [...urlPattern.matchAll(PARAM_PATTERN)].map(([, name]) => getValues(name).length);
  return Array.from({ length: valueCounts.length > 0 ? Math.min(...valueCounts) : 1 }, (_url, valueIndex) =>
    urlPattern.replace(PARAM_PATTERN, (_match, name: string) => getValues(name)[valueIndex] ?? ''),
  );
}
