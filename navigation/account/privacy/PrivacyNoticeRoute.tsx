import { PrivacyNoticeScreen } from '../../../screens/account/privacy/PrivacyNoticeScreen';

const operator = {
  name: process.env.EXPO_PUBLIC_OPERATOR_NAME,
  address: process.env.EXPO_PUBLIC_OPERATOR_ADDRESS,
  phone: process.env.EXPO_PUBLIC_OPERATOR_PHONE,
  email: process.env.EXPO_PUBLIC_OPERATOR_EMAIL,
};

export function PrivacyNoticeRoute() {
  return <PrivacyNoticeScreen operator={operator} />;
}
