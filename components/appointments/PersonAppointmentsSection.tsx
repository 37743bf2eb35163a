interface PersonAppointmentsSectionProps {
  personId: string;
}

export function PersonAppointmentsSection(_props: PersonAppointmentsSectionProps) {
  return null;
}
