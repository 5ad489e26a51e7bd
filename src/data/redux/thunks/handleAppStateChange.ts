import type {AppStateStatus} from 'react-native';

import {updateRuntime} from '../runtime';
import type {AppThunk} from '../types';
import {runPendingAnalysis} from './runAnalysis';

/** Stops the running analysis in the background and resumes it on return. */
export function handleAppStateChange(status: AppStateStatus): AppThunk {
  return (dispatch, _, {analysisQueue}) => {
    dispatch(updateRuntime({isAppActive: status === 'active'}));
    if (status === 'active') {
      dispatch(runPendingAnalysis());
    } else if (status === 'background') {
      analysisQueue.abortRunningTask();
    }
  };
}
