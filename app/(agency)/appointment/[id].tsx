export { AppointmentDetailScreen as default } from '@/components/appointments/AppointmentDetailScreen';
