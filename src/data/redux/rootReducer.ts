import {combineReducers} from '@reduxjs/toolkit';

import {historySlice} from './history';
import {pendingAnalysisSlice} from './pendingAnalysis';
import {quotaSlice} from './quota';
import {runtimeSlice} from './runtime';
import {settingsSlice} from './settings';
import {entitlementReducer} from './subscription/slice';

export const rootReducer = combineReducers({
  entitlement: entitlementReducer,
  history: historySlice.reducer,
  pendingAnalysis: pendingAnalysisSlice.reducer,
  quota: quotaSlice.reducer,
  runtime: runtimeSlice.reducer,
  settings: settingsSlice.reducer,
});
