import {createAction} from '@reduxjs/toolkit';

import type {Analysis} from 'features/history';

/** Adds the analysis, clears the pending one and counts the quota, in one state change. */
export const finishAnalysis = createAction<Analysis>('finishAnalysis');

/** Clears analyses and quota. Settings and entitlement stay. */
export const clearPlayerData = createAction('clearPlayerData');
