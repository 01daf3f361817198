import { execFileSync } from 'node:child_process';

export interface ProcessInfo {
  pid: number;
  residentMb: number;
  command: string;
}

/** A process and all its descendants. */
export function processTree(rootPid: number): ProcessInfo[] {
  const all = execFileSync('ps', ['-A', '-ww', '-o', 'pid=,ppid=,rss=,args='], { encoding: 'utf8' })
    .trim()
    .split('\n')
    .map((line) => {
      const [pid, parent, residentKb, ...words] = line.trim().split(/\s+/);
      return {
        pid: Number(pid),
        parent: Number(parent),
        residentMb: Number(residentKb) / 1024,
        command: words.join(' '),
      };
    });
  const tree = all.filter(({ pid }) => pid === rootPid);
  for (const member of tree) tree.push(...all.filter(({ parent }) => parent === member.pid));
  return tree;
}

/** Resident memory of a process and its descendants together. */
export function memoryMb(rootPid: number): number {
  return processTree(rootPid).reduce((sum, { residentMb }) => sum + residentMb, 0);
}
