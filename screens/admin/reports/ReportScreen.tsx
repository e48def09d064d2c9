import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import {
  Banner,
  Button,
  ChoiceField,
  optionsOf,
  Outcome,
  Screen,
  SubmitButton,
  Text,
  TextField,
  useForm,
} from '../../../components';
import { reportFields, type ReportFields } from '../../../data/admin/reports/calls';
import {
  reportKindLabels,
  reportReasonLabels,
  type ReportKind,
} from '../../../data/admin/reports/records';

interface ReportScreenProps {
  kind: ReportKind;
  fromChild: boolean;
  onSubmit: (fields: ReportFields) => Promise<void>;
  onDone: () => void;
}

export function ReportScreen({ kind, fromChild, onSubmit, onDone }: ReportScreenProps) {
  const [sent, setSent] = useState(false);
  const form = useForm(reportFields, { note: '' }, (fields) =>
    onSubmit(fields).then(() => setSent(true)),
  );
  const title = `Report this ${reportKindLabels[kind].toLowerCase()}`;

  if (sent) {
    return (
      <Screen title={title} footer={<Button label="Done" onPress={onDone} />}>
        <Outcome
          icon={ShieldCheck}
          title="Thank you for telling us"
          message={
            fromChild
              ? 'You did the right thing, and you’re not in trouble. Tell a grown-up you trust, too.'
              : 'Pinnie’s safety team will review it.'
          }
        />
      </Screen>
    );
  }
  return (
    <Screen title={title} footer={<SubmitButton form={form} label="Send report" />}>
      <Text color="secondary">
        Only Pinnie’s safety team sees this. The other person isn’t told who sent it.
      </Text>
      <ChoiceField
        form={form}
        name="reason"
        label="What’s wrong?"
        options={optionsOf(reportReasonLabels)}
      />
      <TextField form={form} name="note" label="Tell us more (optional)" multiline />
      <Banner tone="attention" message="If anyone is in danger right now, call 911." />
    </Screen>
  );
}
