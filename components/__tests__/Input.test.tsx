import { render, screen } from '@testing-library/react-native';
import { Input } from '../form/Input';

test.each([
  ['an unbounded', false, { value: 'text' }],
  ['an empty bounded', false, { value: '', numberOfLines: 5 }],
  ['a filled bounded', true, { value: 'text', numberOfLines: 5 }],
])('%s multiline input has scrollEnabled=%s', (_, expected, props) => {
  render(<Input label="Notes" multiline {...props} />);
  expect(screen.getByLabelText('Notes')).toHaveProp('scrollEnabled', expected);
});
