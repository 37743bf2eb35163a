export { OpenValuationsScreen as default } from '@/components/valuations/OpenValuationsScreen';
