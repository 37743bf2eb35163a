export { DealDetailScreen as default } from '@/components/deals/DealDetailScreen';
