export { Avatar } from './Avatar';
export { AwaitRecord } from './AwaitRecord';
export { Badge, CountBadge, type BadgeProps } from './Badge';
export { Banner } from './Banner';
export { Button, type Action } from './Button';
export { Card } from './Card';
export { Checklist } from './Checklist';
export { ChoiceCard } from './ChoiceCard';
export { ChipChoice, optionsOf, Segmented, ScrollingTabs, type Option } from './choices';
export { Column } from './Column';
export { DoubleTapGuard } from './DoubleTapGuard';
export { EmptyState, type EmptyStateProps } from './EmptyState';
export { Facts } from './Facts';
export { useFeedback } from './feedbackContext';
export { FieldDrawing } from './FieldDrawing';
export {
  CheckField,
  ChoiceField,
  MultiChoiceField,
  StepperField,
  SwitchField,
} from './form/choiceFields';
export { DateField } from './form/DateField';
export { Field, useField, type FieldProps } from './form/Field';
export { Input } from './form/Input';
export { SelectField } from './form/SelectField';
export { SubmitButton } from './form/SubmitButton';
export { EmailField, MoneyField, PasswordField, TextField, verbatim } from './form/textFields';
export { TimeField } from './form/TimeField';
export { useForm, type Form } from './form/useForm';
export { Icon, type Glyph } from './Icon';
export { IconButton } from './IconButton';
export { IconTile } from './IconTile';
export { Row, Stack } from './layout';
export { List } from './List';
export { ListRow } from './ListRow';
export { Loaded, LoadStatus, Spinner } from './Loaded';
export { Logo } from './Logo';
export { MonthGrid } from './MonthGrid';
export { Outcome } from './Outcome';
export { Screen } from './Screen';
export { Section } from './Section';
export { Sheet } from './Sheet';
export { StatTiles, type Stat } from './StatTiles';
export { SwitchRow } from './SwitchRow';
export { Tappable, type PressHandler } from './Tappable';
export { Text } from './Text';
