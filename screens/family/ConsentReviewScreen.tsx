import { Image } from 'expo-image';
import { useState } from 'react';
import { Card, Facts, Screen, Section, SubmitButton, Text, useForm } from '../../components';
import { DecisionFields } from '../../components/admin/DecisionFields';
import { consentBadges } from '../../components/family/consentBadges';
import { MediaViewer } from '../../components/media/MediaViewer';
import { consentDecision, type ConsentDecision } from '../../data/family/calls';
import type { ConsentCheck } from '../../data/family/records';
import { formatConsentStatement } from '../../data/family/texts';
import { formatWhen, localZone } from '../../domain/timeLabels';

interface ConsentReviewScreenProps {
  check: ConsentCheck;
  onDecide: (decision: ConsentDecision) => Promise<void>;
}

export function ConsentReviewScreen({ check, onDecide }: ConsentReviewScreenProps) {
  const form = useForm(consentDecision, { reason: '' }, onDecide);
  const [isViewerOpen, setViewerOpen] = useState(false);
  const { formUrl } = check;
  return (
    <Screen
      title="Review a consent form"
      footer={formUrl !== null && <SubmitButton form={form} label="Record decision" />}
    >
      <Facts
        rows={{
          Parent: check.parentName,
          Sent: formatWhen(check.submittedAt, localZone()),
          Status:
            check.method === 'card' ? 'Confirmed with a card' : consentBadges[check.status].label,
          'Rejected because': check.rejectionReason,
          Photo: formUrl === null && 'Deleted',
        }}
      />
      {formUrl !== null && (
        <>
          <Card fill="tint" onPress={() => setViewerOpen(true)}>
            <Image
              source={formUrl}
              accessibilityLabel="The signed form"
              contentFit="contain"
              style={{ height: 300 }}
            />
            <Text variant="caption" color="secondary" centered>
              Open full size
            </Text>
          </Card>
          {isViewerOpen && (
            <MediaViewer
              media={{ type: 'photo', url: formUrl }}
              onClose={() => setViewerOpen(false)}
            />
          )}
          <Section title="It must be signed, dated, and say">
            <Text variant="detail">{formatConsentStatement(check.parentName)}</Text>
          </Section>
          <DecisionFields
            form={form}
            decisionHint="Either way, the photo is then deleted."
            reasonHint="If you reject the form, the parent reads this."
          />
        </>
      )}
    </Screen>
  );
}
