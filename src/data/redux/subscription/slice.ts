import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {createFreeEntitlement, mergeEntitlement} from 'features/subscription';
import type {Entitlement} from 'services/billing';

const NEVER_CHECKED_MS = 0;

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: createFreeEntitlement(NEVER_CHECKED_MS),
  reducers: {
    storeEntitlement: (cached, action: PayloadAction<Entitlement>) =>
      mergeEntitlement(cached, action.payload),
  },
});

export const entitlementReducer = entitlementSlice.reducer;
export const {storeEntitlement} = entitlementSlice.actions;
