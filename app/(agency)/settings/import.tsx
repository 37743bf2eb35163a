export { ImportScreen as default } from '@/components/dataTransfer/ImportScreen';
