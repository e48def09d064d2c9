import { render } from '@testing-library/react-native';
import { FeedbackProvider } from '../../components/FeedbackProvider';

const failTest = (error) => {
  throw error;
};

const Wrapper = ({ children }) => (
  <FeedbackProvider onUnexpectedError={failTest}>{children}</FeedbackProvider>
);

export const renderScreen = (element) => render(element, { wrapper: Wrapper });
