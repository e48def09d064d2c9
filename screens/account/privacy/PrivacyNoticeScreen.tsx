import { Card, Facts, Screen, Section, Stack, Text } from '../../../components';
import { privacySections, retentionPeriods } from '../../../data/account/privacy/notice';
import { noticeVersion } from '../../../data/family/texts';
import { formatDay } from '../../../domain/timeLabels';

interface PrivacyNoticeScreenProps {
  /** The contact details that COPPA requires, in 16 CFR 312.4(d)(1). */
  operator: { name?: string; address?: string; phone?: string; email?: string };
}

export function PrivacyNoticeScreen({ operator }: PrivacyNoticeScreenProps) {
  const { name, address, phone, email } = operator;
  return (
    <Screen title="Privacy notice" subtitle={`Updated ${formatDay(noticeVersion, 'withYear')}`}>
      <Card fill="wash">
        <Text variant="strong">
          Pinnie shows no ads and sells no data. You can export or erase what it holds, from
          Settings.
        </Text>
      </Card>
      {Object.entries(privacySections).map(([title, paragraphs]) => (
        <Section key={title} title={title}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Section>
      ))}
      <Section title="How long it’s kept">
        <Card fill="tint">
          {Object.entries(retentionPeriods).map(([what, period]) => (
            <Stack key={what} gap="none">
              <Text variant="strong">{what}</Text>
              <Text variant="detail" color="secondary">
                {period}
              </Text>
            </Stack>
          ))}
        </Card>
      </Section>
      {Object.values(operator).some(Boolean) && (
        <Section title="Who runs Pinnie">
          <Text>Contact us with any question about your data or your child’s.</Text>
          <Facts rows={{ Name: name, Address: address, Phone: phone, Email: email }} />
        </Section>
      )}
    </Screen>
  );
}
