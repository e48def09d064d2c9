import { Image } from 'expo-image';
import { Platform } from 'react-native';
import {
  Badge,
  Banner,
  Button,
  Card,
  ChoiceField,
  Facts,
  optionsOf,
  Row,
  Screen,
  Section,
  SubmitButton,
  Text,
  TextField,
  useForm,
} from '../../../components';
import { DecisionHistory } from '../../../components/admin/DecisionHistory';
import type { AdminDecision } from '../../../data/admin/records';
import {
  reportDecision,
  reportOutcomeLabels,
  type ReportDecision,
} from '../../../data/admin/reports/calls';
import {
  reportKindLabels,
  reportReasonLabels,
  reportStatusLabels,
  type Evidence,
  type Report,
} from '../../../data/admin/reports/records';
import { formatWhen, localZone } from '../../../domain/timeLabels';

interface ReportReviewScreenProps {
  report: Report;
  decisions: AdminDecision[];
  onDecide: (decision: ReportDecision) => Promise<void>;
  onOpenFile: (url: string) => Promise<void>;
  /** Given while the reported account is suspended. */
  onLiftSuspension?: () => Promise<void>;
}

export function ReportReviewScreen({
  report,
  decisions,
  onDecide,
  onOpenFile,
  onLiftSuspension,
}: ReportReviewScreenProps) {
  const form = useForm(reportDecision, { note: '' }, onDecide);
  const open = report.status === 'open';
  const outcomes = optionsOf({
    ...reportOutcomeLabels,
    ...(report.kind === 'invoice' && { removed: 'Void the invoice' }),
  }).filter(({ value }) => value !== 'removed' || report.kind !== 'person');

  return (
    <Screen
      title="Review a report"
      footer={open && <SubmitButton form={form} label="Record decision" />}
    >
      {onLiftSuspension && (
        <Banner
          tone="attention"
          message={`${report.accusedName} is suspended.`}
          action={{ label: 'Lift the suspension', onPress: onLiftSuspension }}
        />
      )}
      <Facts
        rows={{
          Status: reportStatusLabels[report.status],
          What: reportKindLabels[report.kind],
          Whose: report.accusedName,
          'Reported by': report.reporterName + (report.fromChild ? ' (a child)' : ''),
          When: formatWhen(report.createdAt, localZone()),
          Why: reportReasonLabels[report.reason],
          'In their words': report.note,
        }}
      />
      {report.evidence.length > 0 && (
        <Section title="In context">
          {report.evidence.map((evidence, index) => (
            <EvidenceCard
              key={index}
              evidence={evidence}
              // A media item can be a video, which a phone's Image would download into memory.
              canPreview={report.kind !== 'media' || Platform.OS === 'web'}
              onOpenFile={onOpenFile}
            />
          ))}
        </Section>
      )}
      <DecisionHistory decisions={decisions} />
      {open && (
        <>
          <ChoiceField
            form={form}
            name="outcome"
            label="Decision"
            hint="Removal is permanent; a removed listing keeps its sign-ups. Suspending also removes the content, and ends a pro’s work with families."
            options={outcomes}
          />
          <TextField
            form={form}
            name="note"
            label="Reason"
            hint="Kept on record, for admins only."
            multiline
          />
        </>
      )}
    </Screen>
  );
}

interface EvidenceCardProps extends Pick<ReportReviewScreenProps, 'onOpenFile'> {
  evidence: Evidence;
  canPreview: boolean;
}

function EvidenceCard({ evidence, canPreview, onOpenFile }: EvidenceCardProps) {
  const { authorName, text, mediaUrl, reported } = evidence;
  return (
    <Card fill={reported ? 'wash' : 'background'}>
      <Row wrap>
        <Text variant="label">{authorName}</Text>
        {reported && <Badge label="Reported" tone="problem" />}
      </Row>
      {text ? <Text selectable>{text}</Text> : null}
      {mediaUrl ? (
        <>
          {canPreview && (
            <Image
              source={mediaUrl}
              accessibilityLabel={`Shared by ${authorName}`}
              contentFit="contain"
              style={{ height: 240 }}
            />
          )}
          <Button small look="outline" label="Open the file" onPress={() => onOpenFile(mediaUrl)} />
        </>
      ) : null}
    </Card>
  );
}
