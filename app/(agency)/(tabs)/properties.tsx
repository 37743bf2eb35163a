export { PropertiesScreen as default } from '@/components/properties/PropertiesScreen';
