export * from './selectors';
export {entitlementReducer} from './slice';
export * from './thunks';
export {useEntitlementRefresh} from './useEntitlementRefresh';
