export { PersonDetailScreen as default } from '@/components/people/PersonDetailScreen';
