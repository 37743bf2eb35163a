export { DealOverviewScreen as default } from '@/components/deals/DealOverviewScreen';
