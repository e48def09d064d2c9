import { Image } from 'expo-image';
import { Badge, Button, Card, Row, Text } from '..';
import { radius, useTheme } from '../../theme';

const thumbnailSize = 72;

export interface FailedMessageActions {
  onRetry: (messageId: string) => Promise<void>;
  onDiscard: (messageId: string) => Promise<void>;
  onCopy: (text: string) => Promise<void>;
}

interface FailedMessageProps extends FailedMessageActions {
  id: string;
  body: string;
  photoUri: string | null;
  errorMessage: string | null;
}

export function FailedMessage({
  id,
  body,
  photoUri,
  errorMessage,
  ...actions
}: FailedMessageProps) {
  const { colors } = useTheme();
  return (
    <Card style={{ borderColor: colors.error }}>
      <Row>
        <Badge label="Failed" tone="problem" />
        <Text variant="detail" color="error" role="alert">
          {errorMessage}
        </Text>
      </Row>
      {photoUri ? (
        <Image
          source={photoUri}
          accessibilityLabel="Unsent photo"
          style={{ width: thumbnailSize, height: thumbnailSize, borderRadius: radius.small }}
        />
      ) : null}
      {body ? <Text>{body}</Text> : null}
      <Row wrap>
        <Button label="Retry" small onPress={() => actions.onRetry(id)} />
        {body ? (
          <Button label="Copy" look="tinted" small onPress={() => actions.onCopy(body)} />
        ) : null}
        <Button label="Delete" look="tinted" small onPress={() => actions.onDiscard(id)} />
      </Row>
    </Card>
  );
}
