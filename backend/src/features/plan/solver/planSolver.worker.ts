import loadHighs from 'highs';
import { serve } from '../../../workers/serve';
import { driveByTable, type RoadTable } from '../roads';
import type { Task } from './network';
import { solve } from './solve';

const highs = loadHighs();

const methods = {
  solve: async (task: Task, roads: RoadTable) => solve(await highs, task, driveByTable(roads)),
};

export type SolverMethods = typeof methods;
serve(methods);
