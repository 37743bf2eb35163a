import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';

/** Renders nothing for blank text. */
export function TextSection({ title, text }: { title: string; text: string | null }) {
  if (!text) {
    return null;
  }
  return (
    <Section title={title}>
      <Card isPadded>
        <Text selectable>{text}</Text>
      </Card>
    </Section>
  );
}
