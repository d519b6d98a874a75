export { MetricScreen as default } from '@/wearables/metrics/metric-screen';
