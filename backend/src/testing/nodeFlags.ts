/** V8 spends seconds optimising the embedded database's WebAssembly, which a short test never earns back. */
export const SPARE_THE_OPTIMISER = '--wasm-tiering-budget=1000000000';

/** For a server that a test starts. A benchmark's gets none, and runs as an operator's does. */
export const inheritedFlags = process.execArgv.filter((flag) => flag === SPARE_THE_OPTIMISER);
