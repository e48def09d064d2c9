import { configure, render } from '@testing-library/react-native';
import { FeedbackProvider } from '../../components/FeedbackProvider';

// A render can import a module, whose first transform takes longer than the default 1 s.
configure({ asyncUtilTimeout: 30_000 });

const failTest = (error) => {
  throw error;
};

const Wrapper = ({ children }) => (
  <FeedbackProvider onUnexpectedError={failTest}>{children}</FeedbackProvider>
);

export const renderScreen = (element) => render(element, { wrapper: Wrapper });
