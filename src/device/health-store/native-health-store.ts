// Android resolves native-health-store.android.ts, so each bundle holds only its own store's library.
export { healthKitStore as nativeHealthStore } from './healthkit';
