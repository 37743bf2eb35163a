export { VendorFeedbackScreen as default } from '@/components/feedback/VendorFeedbackScreen';
