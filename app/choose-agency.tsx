export { ChooseAgencyScreen as default } from '@/components/auth/ChooseAgencyScreen';
