import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {PersistedState} from 'data/repositories/storedData';

export type Settings = PersistedState['settings'];

const initialState: Settings = {
  handedness: 'right',
  language: 'system',
  onboarded: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings: (
      settings,
      {payload}: PayloadAction<Partial<Settings>>,
    ) => ({
      ...settings,
      ...payload,
    }),
    // redux-persist rewrites all slices when one has a new reference.
    retrySave: settings => ({...settings}),
  },
  selectors: {selectSettings: settings => settings},
});

export const {updateSettings, retrySave} = settingsSlice.actions;
export const {selectSettings} = settingsSlice.selectors;
