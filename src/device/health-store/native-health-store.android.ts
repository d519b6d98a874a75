export { healthConnectStore as nativeHealthStore } from './health-connect';
