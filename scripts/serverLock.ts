import { readFileSync } from 'node:fs';
import { dependencies, engines, name } from '@/functions/package.json';

type LockedPackage = {
  dependencies?: Record<string, string>;
  optionalDependencies?: Record<string, string>;
  peerDependencies?: Record<string, string>;
  peerDependenciesMeta?: Record<string, { optional?: boolean }>;
};
type LockedPackages = Record<string, LockedPackage>;

function needsOf(locked: LockedPackage): string[] {
  const requiredPeers = Object.keys(locked.peerDependencies ?? {}).filter(
    (peer) => !locked.peerDependenciesMeta?.[peer]?.optional,
  );
  return [
    ...Object.keys({ ...locked.dependencies, ...locked.optionalDependencies }),
    ...requiredPeers,
  ];
}

/** Looks where Node would: in the nearest node_modules folder at or above `from`. */
function locate(packages: LockedPackages, from: string, wanted: string): [string, LockedPackage] {
  const path = `${from && `${from}/`}node_modules/${wanted}`;
  const locked = packages[path];
  if (locked) return [path, locked];
  if (!from) throw new Error(`package-lock.json does not hold ${wanted}.`);
  return locate(packages, from.slice(0, Math.max(0, from.lastIndexOf('/node_modules/'))), wanted);
}

/** The part of the root lock that the server needs, so a deploy installs the versions we tested. */
export function deriveServerLock() {
  const rootLock: { packages: LockedPackages } = JSON.parse(
    readFileSync('package-lock.json', 'utf8'),
  );
  const server = { name, dependencies, engines };
  const needed = new Map<string, LockedPackage>([['', server]]);
  for (const [path, locked] of needed) {
    for (const wanted of needsOf(locked)) needed.set(...locate(rootLock.packages, path, wanted));
  }
  const sorted = [...needed].sort(([a], [b]) => a.localeCompare(b, 'en'));
  return { name, lockfileVersion: 3, requires: true, packages: Object.fromEntries(sorted) };
}
