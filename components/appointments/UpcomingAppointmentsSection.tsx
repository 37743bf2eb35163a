interface UpcomingAppointmentsSectionProps {
  propertyId: string;
}

export function UpcomingAppointmentsSection(_props: UpcomingAppointmentsSectionProps) {
  return null;
}
