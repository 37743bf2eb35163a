export { PropertyDetailScreen as default } from '@/components/properties/PropertyDetailScreen';
