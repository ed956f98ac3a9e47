import type { AppDependencies } from '../ports/app-dependencies';
import type { EnqueueWrite } from './write-queue';

/** The ports, plus the write queue that all stores share. */
export interface StoreDependencies extends AppDependencies {
  enqueueWrite: EnqueueWrite;
}
