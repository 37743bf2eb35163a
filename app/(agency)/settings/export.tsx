export { ExportScreen as default } from '@/components/dataTransfer/ExportScreen';
