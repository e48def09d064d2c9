import { useState } from 'react';
import { call } from '../../api/call';
import { watchConsentCheck } from '../../api/family/consentChecks';
import { AwaitRecord, useFeedback } from '../../components';
import { getConsentUploadDirectory } from '../../data/family/records';
import { formatConsentStatement } from '../../data/family/texts';
import { allLoaded } from '../../data/loadable';
import { useAccount } from '../../hooks/account/useAccount';
import { useDevice, useServices } from '../../hooks/handedIn';
import { useLive } from '../../hooks/useLive';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';
import {
  ConfirmConsentScreen,
  confirmConsentTitle,
} from '../../screens/family/ConfirmConsentScreen';
import { CardCheckSheet } from '../money/CardCheckSheet';
import type { RouteProps } from '../types';

const formFile = { name: 'pinnie-consent-form.txt', mimeType: 'text/plain' };
const blankLine = '_'.repeat(32);

const formatPrintableForm = (statement: string) =>
  ['Pinnie parental consent form', statement, `Signature: ${blankLine}`, `Date: ${blankLine}`].join(
    '\n\n\n',
  );

export function ConfirmConsentRoute({ navigation, route }: RouteProps<'ConfirmConsent'>) {
  const { user } = useAccount();
  const { cardPayments } = useServices();
  const { files } = useDevice();
  const { toast } = useFeedback();
  const checkState = useLive(watchConsentCheck(user.id));
  const rejectionCount = checkState.data?.rejectionCount ?? 0;
  const uploadPhoto = usePhotoUpload(getConsentUploadDirectory(rejectionCount));
  const [checkingCard, setCheckingCard] = useState(false);
  const statement = formatConsentStatement(user.name);

  async function confirmByCard(cardCheckId: string) {
    await call('confirmConsentByCard', { cardCheckId });
    await call('setChildPermission', { ...route.params, allowed: true });
    toast('Consent confirmed');
    navigation.goBack();
  }

  async function sendForm() {
    const formUrl = await uploadPhoto?.();
    if (!formUrl) return;
    await call('submitConsentForm', { formUrl, rejectionCount });
    toast('Form sent for review');
    navigation.goBack();
  }

  return (
    <>
      <AwaitRecord title={confirmConsentTitle} state={allLoaded({ check: checkState })}>
        {({ check }) => (
          <ConfirmConsentScreen
            statement={statement}
            check={check}
            onCheckCard={cardPayments && (() => setCheckingCard(true))}
            onSendForm={uploadPhoto && sendForm}
            onSaveForm={() => files.shareText(formFile, formatPrintableForm(statement))}
          />
        )}
      </AwaitRecord>
      {checkingCard && (
        <CardCheckSheet onChecked={confirmByCard} onClose={() => setCheckingCard(false)} />
      )}
    </>
  );
}
