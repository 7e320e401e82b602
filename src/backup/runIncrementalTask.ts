import { AppState } from 'react-native';
import { runInTimeSlices, runSynchronously, type IncrementalTask } from '../utils/incrementalTask';

/** Runs `task` in time slices, except in the background, where the timer between two would not fire. */
export async function runIncrementalTask<Result>(task: IncrementalTask<Result>): Promise<Result> {
  return AppState.currentState === 'background' ? runSynchronously(task) : runInTimeSlices(task);
}
