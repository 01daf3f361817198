import { answerCalls, Subprocess } from '../../maps/subprocess';

type Methods = Record<string, (...input: never[]) => unknown>;

interface Invocation {
  method: string;
  input: never[];
}

export interface Service<M extends Methods> {
  call<Name extends keyof M & string>(
    method: Name,
    ...input: Parameters<M[Name]>
  ): Promise<ReturnType<M[Name]>>;
  stop(): Promise<void>;
}

/** The methods that a `NAME.worker.ts` process offers. It may restart between any two calls. */
export function openService<M extends Methods>(name: string, idleMs: number): Service<M> {
  const process = new Subprocess<Invocation, never>(name, { args: [], timeoutMs: 120_000, idleMs });
  return {
    call: (method, ...input) => process.call({ method, input }),
    stop: () => process.close(),
  };
}

export function offerService(methods: Methods): void {
  answerCalls(({ method, input }: Invocation) => methods[method]!(...input));
}
