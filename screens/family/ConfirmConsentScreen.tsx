import Camera from 'lucide-react-native/icons/camera';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Printer from 'lucide-react-native/icons/printer';
import { Banner, Button, Card, Screen, Text } from '../../components';
import { Points } from '../../components/family/Points';
import type { ConsentCheck } from '../../data/family/records';

interface ConfirmConsentScreenProps {
  statement: string;
  check: ConsentCheck | null | undefined;
  /** `onCheckCard` is undefined without CardPayments, and `onSendForm` without a MediaStore. */
  onCheckCard?: () => void;
  onSendForm?: () => Promise<void>;
  onSaveForm: () => Promise<void>;
}

export const confirmConsentTitle = 'Confirm your consent';

const cardOption = {
  icon: CreditCard,
  title: 'With a card, right now',
  text: 'We check that the card is real. Nothing is charged.',
};

const formOption = {
  icon: FilePenLine,
  title: 'With a signed form',
  text: 'Print the form, or copy the words above onto paper. Sign and date it, and send us a photo. We delete the photo once we’ve reviewed it.',
};

export function ConfirmConsentScreen(props: ConfirmConsentScreenProps) {
  const { statement, check, onCheckCard, onSendForm, onSaveForm } = props;
  return (
    <Screen title={confirmConsentTitle}>
      {check?.status === 'pending' && (
        <Banner
          tone="attention"
          message="Your form is waiting for review. We’ll let you know when it’s done."
        />
      )}
      {check?.status === 'rejected' && (
        <Banner tone="error" message={`Your form wasn’t approved. ${check.rejectionReason}`} />
      )}
      <Text color="secondary">
        Before a child can send messages, the law asks us to confirm that an adult agreed. It’s
        free, and you only do it once.
      </Text>
      <Card fill="tint">
        <Text variant="detail" selectable>
          {statement}
        </Text>
      </Card>
      {onCheckCard && (
        <Card>
          <Points points={[cardOption]} />
          <Button label="Confirm with a card" onPress={onCheckCard} />
        </Card>
      )}
      {onSendForm && (
        <Card>
          <Points points={[formOption]} />
          <Button
            label="Send a photo of the form"
            icon={Camera}
            look="tinted"
            onPress={onSendForm}
          />
          <Button label="Get the form to print" icon={Printer} look="link" onPress={onSaveForm} />
        </Card>
      )}
      {!onCheckCard && !onSendForm && (
        <Banner message="Confirming consent is not available yet, so messaging stays off." />
      )}
    </Screen>
  );
}
